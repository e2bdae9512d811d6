// The fewest facts that make the engine give a word's attested forms.

import { isShown, textOf } from '../../../src/grammar/form.js';
import { nounCell } from '../../../src/grammar/nouns/cells.js';
import { builtForms } from '../../../src/grammar/nouns/decline.js';
import { fullStemOf, nominalFrom } from '../../../src/grammar/nouns/nominal.js';
import { BOUND_STEMS } from '../../../src/grammar/nouns/stems.js';
import { finalConsonant, harmonise, vowelsOf } from '../../../src/grammar/sounds.js';

// Each part with its cell, and the ending that it may have. A part may follow from an earlier one.
const PARTS = {
  plural: [{ number: 'pl' }, '[aeoö]?k'],
  accusative: [{ case: 'accusative' }, '[aeoö]?t'],
  superessive: [{ case: 'superessive' }, '[aeoö]?n|[eoö]tt'],
  my: [{ owner: '1sg' }, '[aeoö]?m'],
  his: [{ owner: '3sg' }, 'j?[ae]'],
  hisMany: [{ number: 'pl', owner: '3sg' }, '(?:j?[ae])?i'],
  myMany: [{ number: 'pl', owner: '1sg' }, '(?:j?[ae])?i'],
  comparative: [{ degree: 'comparative' }, '[aeo]?bb'],
  adverb: [{ case: 'adverb' }, '[aeo]?n|[uü]?l|l[ae]g'],
};
const NEEDS_LINK = /(?:ksz|jz|nny|h)$/;
// -val cannot tell a final v from a vowel, or x from sz: NAV-ot, fn.-et (főnevet), x-et.
const SOUND_IN_DOUBT = /(?:[vx]|n\.)$/i;
const HARMONY_IN = { hoz: 'back', hez: 'front', höz: 'rounded' };

export const PART_NAMES = Object.keys(PARTS);

export const formsOfPart = (nominal, name) => builtForms(nominal, nounCell(PARTS[name][0]));

/** házaim, házai → the notation of principalParts.js. */
function written(nominal, name, form) {
  const text = name === 'myMany' ? form.slice(0, -1) : form;
  const isEnding = new RegExp(`^(?:${PARTS[name][1]})$`);
  for (const [sign, stem] of [
    ['~', fullStemOf(nominal)],
    ['=', nominal.stem],
  ]) {
    const ending = stem && text.startsWith(stem) && text.slice(stem.length);
    if (ending && isEnding.test(ending)) return sign + ending;
  }
  // The j of ajtaja belongs to its stem, and that of apja to its ending.
  const [, stem, ending] =
    /^(.+[ae]j)([ae]i?)$/.exec(text) ?? new RegExp(`^(.+?)(${PARTS[name][1]})$`).exec(text) ?? [];
  return stem ? `${stem}+${ending}` : null;
}

// Of two harmonies, the front one is usual after two neutral vowels, and in -gén: cukkini, nitrogén.
const LEANS_FRONT = /[eéií][^aáeéiíoóöőuúüű]*[éií][^aáeéiíoóöőuúüű]*$|gén$/;

function harmonyFacts({ harmony: byRule, sound }, { allative }) {
  const found = allative.map((form) => HARMONY_IN[form.slice(-3)]);
  if (found.length === 0) return {};
  const isMixed = found.includes('back') && found.some((other) => other !== 'back');
  const vacillates = isMixed && /[eéií]/.test(vowelsOf(sound).pop());
  const usual = vacillates && LEANS_FRONT.test(sound) ? 'front' : byRule;
  const harmony = found.includes(usual) ? usual : found[0];
  return { ...(harmony !== byRule && { harmony }), ...(vacillates && { vacillates }) };
}

/** What -val shows of how the word ends when spoken: DNS-sel, Balzackal, Sydney-vel. */
function soundFacts(lemma, facts, { inessive, instrumental }) {
  const byRule = nominalFrom(lemma, facts);
  const hyphen = inessive.length > 0 && inessive.every((form) => form.startsWith(`${lemma}-`));
  const spelling = inessive.length > 0 && hyphen !== byRule.hyphen ? { hyphen } : {};
  const cell = nounCell({ case: 'instrumental' });
  const [predicted] = builtForms(nominalFrom(lemma, { ...facts, ...spelling }), cell).map(textOf);
  const saysV = instrumental.some((form) => /v[ae]l$/.test(form));
  if (lemma.endsWith('h') && saysV && !hyphen) return { ...spelling, silentH: true };
  if (instrumental.length === 0 || instrumental.includes(predicted)) return spelling;
  const consonant = saysV ? '' : finalConsonant(instrumental[0].slice(0, -2));
  return { ...spelling, sound: harmonise(['á', 'é', 'ő'], byRule.harmony) + consonant };
}

function stemChoices(lemma, facts, { plural, accusative }) {
  if (plural.length === 0) return [{}];
  const byRule = nominalFrom(lemma, facts);
  const stems = [...plural, ...accusative]
    .filter((form) => !form.startsWith(fullStemOf(byRule)) || form[lemma.length] === 'v')
    .map((form) => form.replace(/[aeoö]?[kt]$/, ''))
    .filter((stem) => stem !== lemma);
  const changed = [...new Set(stems)].map((stem) => {
    if (stem === byRule.stem) return {};
    const stemClass = Object.keys(BOUND_STEMS).find((name) => BOUND_STEMS[name](lemma) === stem);
    return stemClass ? { stemClass } : { stem };
  });
  return [...changed, byRule.stem ? { stemClass: 'regular' } : {}].flatMap((choice) => [
    choice,
    { ...choice, lowering: !nominalFrom(lemma, { ...facts, ...choice }).lowering },
  ]);
}

/**
 * Whether a second form that Hunspell allows belongs in a table. It is lax with adjectives, and
 * keeps older usage beside a changed stem (kézt, lón, távcsőt) or after a cluster (faxt, rajzt).
 */
function isStandard(nominal, name, variant) {
  const { partOfSpeech, stem, sound, stemClass } = nominal;
  if (partOfSpeech === 'adjective' || (nominal.hyphen && name === 'accusative')) return false;
  if (variant.includes('+'))
    return name === 'his' || (name === 'plural' && sound.length > 3 && /ak$/.test(variant));
  if (stem && variant.startsWith('~')) return /[uú]$/.test(sound);
  if (name === 'accusative' && variant === '~t')
    return stemClass === 'regular' && !NEEDS_LINK.test(sound);
  return name !== 'superessive' || variant.endsWith('tt');
}

/** Where a noun has "his" both with and without j, the one without is mostly usual: tanára. */
const withoutJFirst = (variants) =>
  variants.includes('~a') || variants.includes('~e')
    ? [...variants].sort((a, b) => /^\?|j/.test(a) - /^\?|j/.test(b))
    : variants;

const ownHarmonyFirst = (variants, { harmony }) => {
  const isOther = (variant) => variant.endsWith('a') !== (harmony === 'back');
  return [...variants].sort((a, b) => isOther(a) - isOther(b));
};

/** Hunspell files -ul and -lag apart, so it cannot refute them. */
export const bearsOut = (name, attested) => (form) =>
  attested.includes(form) || (name === 'adverb' && !form.endsWith('n'));

/** The variants to store for a part, or null if the rule gives them. The rule's come first. */
function variantsFor(nominal, name, attested) {
  const forms = formsOfPart(nominal, name);
  const all = forms.map(textOf);
  const shown = [...new Set(forms.filter(isShown).map(textOf))];
  const isBorneOut = bearsOut(name, attested);
  if (shown.every(isBorneOut) && attested.every((form) => all.includes(form))) return null;
  const usual = shown.filter(isBorneOut).map((form) => written(nominal, name, form));
  const others = attested
    .filter((form) => !shown.includes(form))
    .map((form) => written(nominal, name, form))
    .filter(Boolean)
    .map((variant) =>
      usual.length === 0 || isStandard(nominal, name, variant) ? variant : `?${variant}`,
    );
  const variants = [...usual, ...others];
  if (name !== 'his') return variants;
  return nominal.vacillates ? ownHarmonyFirst(variants, nominal) : withoutJFirst(variants);
}

function withParts(lemma, start, attested) {
  const facts = { ...start };
  let misses = 0;
  for (const name of PART_NAMES.filter((each) => attested[each]?.length > 0)) {
    const nominal = nominalFrom(lemma, facts);
    const [first] = formsOfPart(nominal, name);
    if (first && !attested[name].includes(textOf(first))) misses += 1;
    const variants = variantsFor(nominal, name, attested[name]);
    if (variants?.length > 0) facts[name] = variants.join('|');
  }
  return { facts, misses };
}

/** After a hyphen Hunspell often links where the sound needs no link: NASA-ot, GPS-et. */
function withBareObject(nominal, attested) {
  if (!nominal.hyphen || SOUND_IN_DOUBT.test(nominal.lemma)) return attested;
  const [byRule] = formsOfPart(nominal, 'accusative').map(textOf);
  if (!byRule?.endsWith('-t')) return attested;
  return { ...attested, accusative: [...new Set([byRule, ...attested.accusative])] };
}

/** The facts of a word whose forms are `attested`, as formsIn gives them. */
export function fitFacts(lemma, known, found) {
  const harmony = { ...known, ...harmonyFacts(nominalFrom(lemma, known), found) };
  const base = { ...harmony, ...soundFacts(lemma, harmony, found) };
  const attested = withBareObject(nominalFrom(lemma, base), found);
  let best = null;
  for (const choice of stemChoices(lemma, base, attested)) {
    const fitted = withParts(lemma, { ...base, ...choice }, attested);
    if (!best || fitted.misses < best.misses) best = fitted;
    if (best.misses === 0) break;
  }
  return best.facts;
}
