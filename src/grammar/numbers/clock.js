// The clock. A quarter is named by the hour that it leads to: fél három is 2:30.

import { nounCell } from '../nouns/cells.js';
import { counting } from './cardinals.js';
import { spoken, wayFor } from './ways.js';

const QUARTERS = { 15: 'negyed ', 30: 'fél ', 45: 'háromnegyed ' };
// Each part of the day, with the hour that it ends before.
const PARTS_OF_DAY = [
  [3, 'éjjel'],
  [6, 'hajnali'],
  [10, 'reggel'],
  [12, 'délelőtt'],
  [18, 'délután'],
  [23, 'este'],
  [25, 'éjjel'],
];
const NOON = { nominative: 'dél', temporal: 'délben', terminative: 'délig', ablative: 'déltől' };
const MIDNIGHT = {
  nominative: 'éjfél',
  temporal: 'éjfélkor',
  terminative: 'éjfélig',
  ablative: 'éjféltől',
};
const NEAR_MINUTES = 10;

const onDial = (hour) => hour % 12 || 12;

export const isTime = ({ hour, minute }) =>
  Number.isInteger(hour) &&
  Number.isInteger(minute) &&
  hour >= 0 &&
  minute >= 0 &&
  minute < 60 &&
  hour * 60 + minute <= 24 * 60;

/** tizennégy óra, tizennégy óra harminc perc */
function inFull(hour, minute) {
  const lead = `${counting(hour)} ${minute === 0 ? '' : `óra ${counting(minute)} `}`;
  return { lead, last: minute === 0 ? 'óra' : 'perc', number: null };
}

/** As a timetable is read: tizennégy harminc, nyolc nulla öt. */
const asDigits = (hour, minute) =>
  wayFor(minute, `${spoken(wayFor(hour))} ${minute < 10 ? 'nulla ' : ''}`);

const byDial = (hour, minute) =>
  minute in QUARTERS ? wayFor(onDial(hour + 1), QUARTERS[minute]) : inFull(onDial(hour), minute);

/** öt perccel múlt fél három; öt perc múlva három óra */
function nearQuarters(hour, minute) {
  const past = minute % 15;
  if (past === 0) return [];
  const next = minute - past + 15;
  const before = spoken(byDial(hour, minute - past));
  const after = spoken(byDial(hour + Math.floor(next / 60), next % 60));
  const [since, until] = [counting(past), counting(15 - past)];
  return [
    past <= NEAR_MINUTES && {
      nominative: `${since} perccel múlt ${before}`,
      temporal: `${before} után ${since} perccel`,
    },
    15 - past <= NEAR_MINUTES && {
      nominative: `${until} perc múlva ${after}`,
      temporal: `${after} előtt ${until} perccel`,
    },
  ]
    .filter(Boolean)
    .map((fixed) => ({ fixed }));
}

/** The ways of conversation, on the twelve-hour dial: fél három, délután fél három. */
function everydayWays({ hour, minute }) {
  const dial = byDial(hour, minute);
  if (minute === 0 && hour % 12 === 0) return [{ fixed: hour === 12 ? NOON : MIDNIGHT }, dial];
  const [, partOfDay] = PARTS_OF_DAY.find(([end]) => hour < end);
  return [
    dial,
    { ...dial, lead: `${partOfDay} ${dial.lead}` },
    ...(minute === 0 ? [{ ...wayFor(onDial(hour)), number: null }] : []),
    ...(minute in QUARTERS ? [inFull(onDial(hour), minute)] : []),
    ...nearQuarters(hour, minute),
  ];
}

/** Every way of saying a time, the official one first. */
export const timeWays = (time) => [
  inFull(time.hour, time.minute),
  ...(time.minute > 0 ? [asDigits(time.hour, time.minute)] : []),
  ...everydayWays(time),
];

export const timeInDigits = ({ hour, minute }) => `${hour}:${String(minute).padStart(2, '0')}`;

/** A time in words, as it is said in conversation or, if `official`, on a timetable. */
export function timeInWords(time, { case: caseId = 'nominative', official = false } = {}) {
  if (!isTime(time)) throw new RangeError(`No clock shows ${timeInDigits(time)}.`);
  const use = { kind: 'cardinal', cell: nounCell({ case: caseId }) };
  return (official ? timeWays : everydayWays)(time)
    .map((way) => spoken(way, use))
    .find(Boolean);
}
