import fc from 'fast-check';
import { hungarianIn, misspelt } from '../../test/spelling.js';
import cheers from '../content/cheers.json' with { type: 'json' };
import owlLines from '../content/owlLines.json' with { type: 'json' };
import { chooseLines } from './lines.js';
import { answerEvents, presentationOf } from './presentation.js';
import { seededRandom } from './random.js';

const MISTAKE_KINDS = `harmony person definiteness sibilant assimilation linkingVowel ik stem tense
  case owner number prefix wordOrder meaning spelling accent hearing blank forgotten gaveUp`.split(
  /\s+/,
);
const VOICES = [{ owl: true }, { enthusiastic: true }];
const LONGEST_SESSION = 30;

const allOwlLines = Object.values(owlLines).flat();
const allCheers = Object.values(cheers).flat();

const answerOf = ({ kind, ...fields }) => ({ mistakeKind: kind, ...fields });
const linesOf = (switches, events, seed = 1) =>
  chooseLines(
    events.map((event) => presentationOf(switches, event, false)),
    seededRandom(seed),
  );

function expectNoRepeat(switches, answers, seed) {
  const lines = linesOf(switches, answerEvents(answers.map(answerOf)), seed);
  expect(lines).not.toContain(null);
  expect(new Set(lines.map(({ text }) => text.replace(/\d+/, ''))).size).toBe(answers.length);
}

test.each(VOICES)('the longest one-sided sessions never repeat a line: %j', (switches) => {
  const patterns = [() => true, () => false, (index) => index % 3 < 2];
  for (const isRight of patterns) {
    const answers = Array.from({ length: LONGEST_SESSION }, (_, index) => ({
      correct: isRight(index),
    }));
    expectNoRepeat(switches, answers);
  }
});

test('no session repeats a line', () => {
  const answer = fc.record({
    correct: fc.boolean(),
    missedBefore: fc.boolean(),
    kind: fc.constantFrom(...MISTAKE_KINDS),
  });
  const session = fc.array(answer, { maxLength: LONGEST_SESSION, size: 'max' });
  fc.assert(fc.property(fc.constantFrom(...VOICES), session, fc.integer(), expectNoRepeat));
});

test('a later answer leaves the earlier lines as they were', () => {
  const events = answerEvents([true, false, true].map((correct) => answerOf({ correct })));
  expect(linesOf(VOICES[0], events).slice(0, 2)).toEqual(linesOf(VOICES[0], events.slice(0, 2)));
});

test.each(MISTAKE_KINDS)('the Owl has his own lines for a mistake of %s', (kind) => {
  const [line] = linesOf({ owl: true }, answerEvents([answerOf({ correct: false, kind })]));
  expect(owlLines[kind]).toContain(line.text);
});

test('the Owl counts a run truly', () => {
  const events = answerEvents(Array(LONGEST_SESSION).fill(answerOf({ correct: true })));
  const miscounted = linesOf({ owl: true }, events).flatMap(({ text }, index) =>
    owlLines.run.includes(text.replace(String(index + 1), '{run}')) || allOwlLines.includes(text)
      ? []
      : [text],
  );
  expect(miscounted).toEqual([]);
  const { run, ...otherMoments } = owlLines;
  expect(Object.values(otherMoments).join()).not.toContain('{');
});

test.each(VOICES)('spent lines come round again, the oldest first: %j', (switches) => {
  const texts = linesOf(switches, Array(20).fill({ type: 'leave' })).map(({ text }) => text);
  const { size } = new Set(texts);
  expect(size).toBeGreaterThan(3);
  expect(texts.slice(size)).toEqual(texts.slice(0, -size));
});

test('only a pick among choices hears about the other choices', () => {
  const said = (isChoice) =>
    linesOf({ owl: true }, answerEvents(Array(40).fill({ correct: false, isChoice })))
      .map(({ text }) => text)
      .filter((text) => owlLines.wrongChoice.includes(text));
  expect(said(false)).toEqual([]);
  expect(said(true)).not.toEqual([]);
});

test('with both modes off nothing is said', () => {
  expect(linesOf({}, [{ type: 'leave' }])).toEqual([null]);
});

test('there are enough lines, all different and short enough for a small phone', () => {
  const texts = [...allOwlLines, ...allCheers.map(([hungarian]) => hungarian)];
  expect(allOwlLines.length).toBeGreaterThanOrEqual(140);
  expect(allCheers.length).toBeGreaterThanOrEqual(70);
  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.filter((text) => text.length > 85)).toEqual([]);
});

test('every cheer has its meaning, and all the Hungarian is rightly spelt', async () => {
  expect(allCheers.filter((cheer) => cheer.length !== 2 || !cheer[1])).toEqual([]);
  const hungarian = [...allCheers.map(([text]) => text), ...allOwlLines.flatMap(hungarianIn)];
  expect(await misspelt(hungarian)).toEqual([]);
});
