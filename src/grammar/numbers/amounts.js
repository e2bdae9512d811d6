// Amounts in digits: whole numbers, decimals and fractions, perhaps with a sign and a unit.

import { beforeNoun, counting, isSpellable } from './cardinals.js';
import { spoken, wayFor, waysFor } from './ways.js';

const SIGNS = { '-': 'mínusz ', '−': 'mínusz ', '–': 'mínusz ', '+': 'plusz ', '': '' };

const UNITS = {
  '%': 'százalék',
  '°C': 'fok',
  '°': 'fok',
  Ft: 'forint',
  '€': 'euró',
  $: 'dollár',
  '£': 'font',
  km: 'kilométer',
  cm: 'centiméter',
  'm²': 'négyzetméter',
  m: 'méter',
  kg: 'kilogramm',
  l: 'liter',
  db: 'darab',
};

const UNIT = Object.keys(UNITS).join('|').replace('$', '\\$');
// Thousands are grouped by a space or a point, and by a comma only where no decimal can be meant.
const WHOLE =
  '[1-9]\\d{0,2}(?:(?: \\d{3}){1,4}|(?:\\.\\d{3}){1,4}|(?:,\\d{3}){2,4}|,000)(?!\\d)|[1-9]\\d*|0';

/** The pattern of an amount after its sign, for finding one in a text. */
export const AMOUNT = `(?:${WHOLE})(?:[,./]\\d+)?(?: ?(?:${UNIT})(?![\\p{L}\\d]))?`;

const PARTS = new RegExp(`^([-−–+]?)(${WHOLE})(?:([,./])(\\d+))? ?(${UNIT})?$`);
const MOST_DECIMALS = 9;
const LARGEST_DENOMINATOR = 1000;

const partWay = (denominator, before) => ({ ...wayFor(denominator, before), kind: 'fraction' });

/** 2,5 is két egész öt tized, két egész öt, or két és fél. */
function decimalWays(whole, digits) {
  const start = `${counting(whole)} egész `;
  const zeros = 'nulla '.repeat(/^0*(?=\d)/.exec(digits)[0].length);
  const denominator = spoken(wayFor(10 ** digits.length)).replace(/^egy/, '');
  const part = partWay(10 ** digits.length, '');
  const half = ['', 'más'][whole] ?? `${counting(whole)} és `;
  return [
    {
      ...part,
      lead: `${start}${counting(Number(digits))} ${denominator.slice(0, -part.last.length)}`,
      number: null,
    },
    wayFor(Number(digits), start + zeros),
    ...(digits === '5' ? [{ lead: half, last: 'fél', number: null }] : []),
  ];
}

/** 2/3 is kétharmad, in one word while both are short. */
function fractionWays(numerator, denominator) {
  const isShort = wayFor(numerator).lead === '' && wayFor(denominator).lead === '';
  const way = partWay(denominator, counting(numerator) + (isShort ? '' : ' '));
  return numerator * 2 === denominator && numerator === 1
    ? [{ lead: '', last: 'fél', number: null }, way]
    : [way];
}

function numberFrom(whole, mark, rest) {
  if (!isSpellable(whole)) return null;
  if (!mark) return { value: whole, ways: waysFor(whole) };
  if (mark === '/') {
    const denominator = Number(rest);
    const isFraction = whole > 0 && whole < denominator && denominator <= LARGEST_DENOMINATOR;
    return isFraction
      ? { value: whole / denominator, ways: fractionWays(whole, denominator) }
      : null;
  }
  if (rest.length > MOST_DECIMALS) return null;
  return { value: Number(`${whole}.${rest}`), ways: decimalWays(whole, rest) };
}

/** An amount with no ending as { value, ways }, or null. */
export function readAmount(text) {
  const [, sign, whole, mark, rest, unit] = PARTS.exec(text) ?? [];
  const number = whole && numberFrom(Number(whole.replace(/\D/g, '')), mark, rest);
  if (!number) return null;
  if (!sign && !unit) return number;
  const inUnits = (way) => ({
    lead: `${beforeNoun(spoken(way))} ${unit === '°C' ? 'Celsius-' : ''}`,
    last: UNITS[unit],
  });
  return {
    value: sign && sign !== '+' ? -number.value : number.value,
    ways: number.ways
      .map((way) => (unit ? inUnits(way) : way))
      .map((way) => ({ ...way, lead: SIGNS[sign] + way.lead, number: null })),
  };
}
