import { briefGloss, freePlayNote, hungarianOf, spokenFeedback } from './wording.js';

const asking = (answer, choiceLanguage) => ({
  prompt: 'gyerek',
  answer,
  choiceLanguage,
  ruleNote: 'Not ~~x~~.',
});

test.each([
  ['főzöl', 'hu', 'Wrong. It is főzöl. Not x (wrong).'],
  ['Hol laksz?', 'hu', 'Wrong. Answer: Hol laksz? Not x (wrong).'],
  ['child', 'en', 'Wrong. Answer: child. Not x (wrong).'],
])('the answer %s is given in a sentence that reads well', (answer, language, spoken) => {
  expect(spokenFeedback({ question: asking(answer, language), correct: false })).toBe(spoken);
});

test('a cheer is announced last and by its meaning, since an English voice reads it', () => {
  const cheer = { text: 'Ez az!', meaning: 'That’s it!' };
  const spoken = spokenFeedback({ question: asking('főzöl', 'hu'), correct: true }, cheer);
  expect(spoken).toBe('Right. It is főzöl. Not x (wrong). That’s it!');
});

test('an English answer is never what the Hungarian voice says', () => {
  expect(hungarianOf(asking('child', 'en'))).toBe('gyerek');
});

test.each([
  [1, '4 more days and every game is free.'],
  [4, 'One more day and every game is free.'],
  [5, 'Every game is free while your streak lasts.'],
])('a streak of %i is told how far free play is', (current, note) => {
  expect(freePlayNote({ current })).toBe(note);
});

test.each([
  ['megy', 'to go; to be on (of a film)', 'to go'],
  ['Én ___, te nem.', 'I am going; you are not.', 'I am going; you are not.'],
])('over a keyboard, %s keeps the English that it needs', (prompt, gloss, brief) => {
  expect(briefGloss({ prompt, gloss })).toBe(brief);
});
