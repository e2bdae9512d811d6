import fc from 'fast-check';
import { knownNoun, nounCell, nounForms } from '../../grammar/nouns/index.js';
import { formsOf, knownVerb } from '../../grammar/verbs/index.js';
import { itemForKey } from '../questions/fromKey.js';
import { makeQuestion } from '../questions/question.js';
import { DRILL_TOPICS, LEVELS } from '../questions/topics.js';
import { pick, seededRandom } from '../random.js';
import { canType, type } from './type.js';
import { lettersAgainst } from './typedText.js';

/** "olvas past definite 1sg", or "ház inessive". */
function asking(words, fields) {
  const [lemma, tense, object, person] = words.split(' ');
  const asks = person
    ? { verb: knownVerb(lemma), cell: { tense, object, person } }
    : { noun: knownNoun(lemma), cell: nounCell({ case: tense }) };
  const [answer] = person ? formsOf(asks.verb, asks.cell) : nounForms(asks.noun, asks.cell);
  return makeQuestion({ prompt: lemma, asks, answer, ...fields });
}

const translating = (prompt, answer) =>
  makeQuestion({ prompt, promptLanguage: 'en', answer, accepted: [] });

test.each(['Főzöl', '  főzöl ', 'főzöl.', 'FŐZÖL?!', '„főzöl”', 'fõzöl', 'főzöl'.normalize('NFD')])(
  'case, spaces, punctuation, quotes and how an accent is coded do not count: %s',
  (typed) => {
    expect(type.grade(asking('főz present indefinite 2sg'), typed)).toEqual({ correct: true });
  },
);

test.each([
  ['eszik present indefinite 1sg', 'eszek'],
  ['kér imperative indefinite 2sg', 'kérjél'],
  ['olvas future indefinite 1sg', 'fogok olvasni'],
  ['fotel inessive', 'fotelben'],
  ['fotel inessive', 'fotelban'],
])('any shown or tolerated form is right: %s, %s', (cell, typed) => {
  expect(type.grade(asking(cell), typed).correct).toBe(true);
});

test('a form that the sentence rules out is wrong, though the cell has it', () => {
  const wrong = [{ text: 'megírd', kind: 'wordOrder', note: 'A command splits.' }];
  expect(type.grade(asking('megír imperative definite 2sg', { wrong }), 'megírd')).toMatchObject({
    correct: false,
    mistakeKind: 'wordOrder',
    note: 'A command splits.',
  });
});

test.each([
  ['megír past definite 1sg', 'megírtem', 'harmony', 'Wrong harmony'],
  ['megír past definite 1sg', 'megirtem', 'harmony', 'Wrong harmony'],
  ['megír past definite 1sg', 'megirtam', 'accent', 'Only an accent is missing.'],
  ['főz present indefinite 2sg', 'fozol', 'accent', 'Only the accents are missing.'],
  ['főz present indefinite 2sg', 'fözöl', 'accent', 'Only an accent is wrong.'],
  ['vár conditional definite 3sg', 'várna', 'accent', 'missing. *várna* is the indefinite form.'],
  ['olvas present indefinite 1sg', 'olvasom', 'definiteness', '*olvasom* is the definite form.'],
  ['olvas present indefinite 1sg', 'olvasunk', 'person', 'the form for *mi*'],
  ['olvas present indefinite 1sg', 'olvastuk', 'tense', 'the past, and the definite form'],
  ['olvas future definite 1sg', 'olvasni fogok', 'definiteness', 'the indefinite form'],
  ['olvas present indefinite 2sg', 'olvassz', 'sibilant', 'cannot follow'],
  ['olvas present indefinite 2sg', 'olvasool', 'spelling', 'There is an extra “o”.'],
  ['olvas present indefinite 2sg', 'olvaszl', 'spelling', 'You wrote “z”, and it needs “o”.'],
  ['olvas present indefinite 2sg', 'ovasol', 'spelling', 'The “l” is missing.'],
  ['ír pastConditional definite 1sg', 'volna írtam', 'wordOrder', 'not their order'],
  ['megír past definite 1sg', 'meg írtam', 'spelling', 'where the words part'],
  ['ház inessive', 'házba', 'case', 'the illative (into)'],
  ['ház inessive', 'házakban', 'number', 'the plural'],
  ['ház inessive', 'házamban', 'owner', '“my”'],
  ['ház inessive', 'házben', 'harmony', 'Wrong harmony'],
  ['ház ablative', 'háztől', 'harmony', 'Wrong harmony'],
  ['ház instrumental', 'házval', 'assimilation', 'consonants'],
  ['ház inessive', 'kertben', 'meaning', 'is a form of *kert*'],
])('for %s, %s is a mistake of %s', (cell, typed, mistakeKind, note) => {
  expect(type.grade(asking(cell), typed)).toMatchObject({
    correct: false,
    mistakeKind,
    note: expect.stringContaining(note),
  });
});

test('a wrong word in a sentence is diagnosed by the analyser', () => {
  const question = translating('I see the house.', 'Látom a házat.');
  expect(type.grade(question, 'látok a házat').mistakeKind).toBe('definiteness');
  expect(type.grade(question, 'látom a házot').mistakeKind).toBe('linkingVowel');
});

test.each([
  ['car', 'autó', 'kocsi', true],
  ['house', 'ház', 'a ház', true],
  ['to read', 'olvas', 'olvasni', true],
  ['to work', 'dolgozik', 'munka', false],
  ['to know (a person)', 'ismer', 'tud', false],
  ['right; law', 'jog', 'jó', false],
  ['you (informal, one person)', 'te', 'ti', false],
  ['age', 'kor', 'kór', false],
  ['house', 'ház', 'házak', false],
])('another word with the meaning is right: %s, %s, %s', (prompt, answer, typed, correct) => {
  expect(type.grade(translating(prompt, answer), typed).correct).toBe(correct);
});

test.each([
  ['Hol van a pályaudvar?', 'H… v… a p…?'],
  ['Köszönöm szépen.', 'K… sz…'],
  ['Kérem, beszéljen lassabban!', 'K…, b… l…!'],
  ['Szeretek a Duna-parton sétálni', 'Sz… a D… s…'],
  ['Európai Unió', undefined],
  ['ennek a háznak', undefined],
  ['Szia!', undefined],
])('initials say which of a sentence’s wordings is meant: %s', (answer, cue) => {
  expect(type.prepare(translating('…', answer)).cue).toBe(cue);
});

test('a slip in another right form is compared with that form', () => {
  const question = asking('kér imperative indefinite 2sg');
  expect(type.grade(question, 'kérjel')).toMatchObject({
    mistakeKind: 'accent',
    expected: 'kérjél',
  });
});

test.each([
  ['prefix:kitölt:auxiliary', 'kell kitölteni', false],
  ['prefix:megtanul:auxiliary', 'szeretnék megtanulni', true],
  ['prefix:elad:auxiliary', 'akarja eladni', true],
])(
  'a prefix stays on its infinitive only where that is plain Hungarian: %s',
  (key, typed, correct) => {
    expect(type.grade(itemForKey(key).build(seededRandom(1)), typed).correct).toBe(correct);
  },
);

test('only the differing letters are marked, and a text keeps its capitals', () => {
  const marked = (text, other) =>
    lettersAgainst(text, other).map((part) => (part.differs ? `[${part.text}]` : part.text));
  expect(marked('megírtem', 'megírtam').join('')).toBe('megírt[e]m');
  expect(marked('Látom a házat.', 'latom a házat').join('')).toBe('L[á]tom a házat.');
});

test('in every topic the answer is right, each wrong choice is wrong, and any text is marked', () => {
  const pools = DRILL_TOPICS.flatMap((topic) => LEVELS.map(topic.pool)).filter((pool) => pool[0]);
  const check = (seed, text) => {
    const random = seededRandom(seed);
    const question = pick(pick(pools, random), random).build(random);
    if (!canType(question) || question.kind) return;
    const [right, ...wrong] = question.choices;
    expect(type.grade(question, right).correct).toBe(true);
    const passed = wrong.filter((each) => type.grade(question, each).correct);
    expect([question.id, passed]).toEqual([question.id, []]);
    expect(typeof type.grade(question, text).correct).toBe('boolean');
  };
  fc.assert(fc.property(fc.integer(), fc.string({ unit: 'grapheme' }), check), { numRuns: 600 });
});
