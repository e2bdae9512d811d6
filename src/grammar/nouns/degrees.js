import { because, textOf } from '../form.js';
import { harmonise } from '../sounds.js';
import { append } from './endings.js';
import { nominalFrom } from './nominal.js';
import { principalPart, writtenPart } from './principalParts.js';

export const DEGREES = ['comparative', 'superlative'];

export const DEGREE_PREFIXES = {
  superlative: { text: 'leg', role: 'degree', meaning: 'the most, -est' },
  utmost: { text: 'legesleg', role: 'degree', meaning: 'the very most' },
};

const GRADED = {
  back: { partOfSpeech: 'adjective', harmony: 'back', his: '~ja', plural: '~ak|?~ok' },
  front: { partOfSpeech: 'adjective', harmony: 'front', his: '~je' },
  // Only több is rounded.
  rounded: { partOfSpeech: 'adjective', harmony: 'rounded', his: '~je', plural: '~ek|?~ök' },
};

// nagyobbik, nagyobbikat, nagyobbika
const selectiveFacts = (harmony) => ({
  partOfSpeech: 'adjective',
  harmony,
  his: `~${harmonise(['a', 'e'], harmony)}`,
  adverb: '',
});

// An adverb in -ul keeps it when graded: rosszul, rosszabbul.
const takesUl = (adjective) =>
  /^[^|]*[uü]l(?:\||$)/.test(writtenPart(adjective, 'adverb', adjective.harmony));

function gradedFacts(adjective, cell, harmony) {
  if (cell.selective) return selectiveFacts(harmony);
  if (cell.case !== 'adverb' || !takesUl(adjective)) return GRADED[harmony];
  return { ...GRADED[harmony], adverb: harmonise(['~ul|?~an', '~ül|?~en'], harmony) };
}

function gradedStems(adjective, { degree, selective }) {
  const prefix = DEGREE_PREFIXES[degree];
  const meaning = prefix ? 'goes with leg-' : 'more, -er';
  const forms = principalPart(adjective, 'comparative', 'degree', meaning);
  return forms
    .filter((form) => !selective || textOf(form).endsWith('bb'))
    .map((form) => {
      const graded = selective ? append(form, 'ik', 'degree', 'the one that is') : form;
      if (prefix) graded.before = [prefix];
      return graded;
    });
}

/**
 * An adjective's forms in a degree. The comparative inflects as an adjective of its own, which
 * `declinePlain` does, and its endings then go after the parts of the degree: leg-nagy-obb-ak-nak.
 */
export const gradedForms = (adjective, cell, declinePlain) =>
  gradedStems(adjective, cell).flatMap((graded) => {
    const facts = gradedFacts(adjective, cell, graded.harmony);
    return declinePlain(nominalFrom(textOf(graded), facts), cell).map((form) => ({
      ...because(null, graded, form.label),
      after: [...graded.after, ...form.after],
      harmony: form.harmony,
      rules: [...form.rules, ...graded.rules],
    }));
  });
