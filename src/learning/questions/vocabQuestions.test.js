import { questionFaults } from '../../../test/questions.js';
import sections from '../../content/sections.json' with { type: 'json' };
import { entriesSpelt } from '../dictionary/entries.js';
import { shareMeaning } from '../meanings.js';
import { seededRandom } from '../random.js';
import { selectWordIds, vocabQuestions } from './vocabQuestions.js';

const curated = sections.flatMap(({ id, words }) =>
  words.map((word) => ({ ...word, sectionId: id })),
);

const ask = (words, among = sections) =>
  vocabQuestions({ words, sections: among, entriesSpelt, random: seededRandom(1) });

const askOften = (word, among) => ask(Array(20).fill({ id: 'own', ...word }), among);

const wrongWordsOf = ({ choices, choiceLanguage }) =>
  choices.slice(1).map((choice) => curated.filter((word) => word[choiceLanguage] === choice));

test('a closing mark hides no meaning: Jó napot kívánok! is never offered “Good morning!”', () => {
  const greetings = sections.filter(({ id }) => id === 'greetings');
  const word = curated.find(({ hu }) => hu === 'Jó napot kívánok!');
  const offered = ask(Array(200).fill(word), greetings).flatMap(({ choices }) => choices);
  expect(offered).toContain('Good evening!');
  expect(offered.filter((text) => /Good morning|reggelt/.test(text))).toEqual([]);
});

describe('the questions on every curated word', () => {
  const questions = ask(curated);

  test('are well formed, and keyed by word and direction', () => {
    expect(questions.flatMap(questionFaults)).toEqual([]);
    questions.forEach(({ id, prompt, choices, promptLanguage: from, choiceLanguage: to }, at) => {
      const word = curated[at];
      expect([id, prompt, choices[0]]).toEqual([
        `vocab:${word.id}:${from}-${to}`,
        word[from],
        word[to],
      ]);
    });
  });

  test('go in each direction about half the time', () => {
    const fromEnglish = questions.filter(({ promptLanguage }) => promptLanguage === 'en');
    expect(fromEnglish.length / questions.length).toBeCloseTo(0.5, 1);
  });

  test('offer no wrong choice with the meaning or the spelling of the answer', () => {
    const unfair = curated.filter((word, at) =>
      wrongWordsOf(questions[at])
        .flat()
        .some((other) => other.hu === word.hu || shareMeaning(other.en, word.en)),
    );
    expect(unfair).toEqual([]);
  });

  test("offer wrong choices of the answer's part of speech", () => {
    const mixed = curated.filter(({ partOfSpeech }, at) =>
      wrongWordsOf(questions[at]).some((words) =>
        words.every((other) => other.partOfSpeech !== partOfSpeech),
      ),
    );
    expect(mixed).toEqual([]);
  });
});

test.each([
  ['ég', 'to burn', 'verb'],
  ['ég', 'sky', 'noun'],
  ['kék', 'blue', 'adjective'],
  ['guglizik', 'to google', 'verb'],
  ['Mi újság?', "What's new?", 'phrase'],
])('the own word %s (%s) is asked among other %ss', (hu, en, partOfSpeech) => {
  for (const words of askOften({ hu, en }).flatMap(wrongWordsOf)) {
    expect(words.map((word) => word.partOfSpeech)).toContain(partOfSpeech);
  }
});

test.each([
  ['a meaning that only the dictionary knows', ['kocsi', 'carriage'], ['autó', 'car']],
  ['another meaning of the same spelling', ['körte', 'light bulb'], ['Körte', 'pear']],
  ['a meaning within another', ['viszlát', 'bye'], ['Viszontlátásra!', 'Goodbye!']],
])('%s is never a wrong choice', (_, [hu, en], twin) => {
  const pairs = [twin, ['híd', 'bridge'], ['tó', 'lake'], ['kés', 'knife']];
  const words = pairs.map((pair) => ({ hu: pair[0], en: pair[1], partOfSpeech: 'noun' }));
  for (const { choices } of askOften({ hu, en }, [{ id: 'few', words }])) {
    expect(choices).toHaveLength(4);
    expect(choices.filter((choice) => twin.includes(choice))).toEqual([]);
  }
});

test('a note that spells the word gives it away in neither direction', () => {
  const asked = askOften({ hu: 'áll', en: 'to stand; to suit (jól áll)' });
  const sides = new Set(asked.flatMap(({ prompt, answer }) => [prompt, answer]));
  expect(sides).toEqual(new Set(['áll', 'to stand; to suit']));
});

test("a learner's own marks are not read as marks in the note", () => {
  const [{ ruleNote }] = askOften({ hu: '*a*', en: '~~b~~' });
  expect(ruleNote.match(/\*|~~/g)).toEqual(['*', '*']);
});

describe('choosing the words', () => {
  const wordIds = curated.map(({ id }) => id);
  const choose = (seed, weights = [], among = wordIds) =>
    selectWordIds({ wordIds: among, weights: new Map(weights), random: seededRandom(seed) });

  test('takes up to ten, each once', () => {
    expect(new Set(choose(1)).size).toBe(10);
    expect(choose(1, [], [...'edcba']).sort()).toEqual([...'abcde']);
  });

  test('always brings back a word missed twice, in one direction or once in each', () => {
    const [first, second] = wordIds;
    const weights = [
      [`vocab:${first}:en-hu`, 5],
      [`vocab:${second}:en-hu`, 3],
      [`vocab:${second}:hu-en`, 3],
    ];
    for (let seed = 0; seed < 20; seed++) {
      expect(choose(seed, weights)).toEqual(expect.arrayContaining([first, second]));
    }
  });
});

test.each([
  ['autó', 'car', ['kocsi']],
  ['bicaj / bringa', 'pushbike', ['bicaj', 'bringa']],
  ['vár (valakire)', 'to await', ['vár']],
  ['Nem, köszi.', 'Nah, ta.', []],
])('typed, %s for “%s” may also be %j', (hu, en, accepted) => {
  const words = [{ id: 'own', hu, en }];
  const [question] = vocabQuestions({
    words,
    sections,
    entriesSpelt,
    random: seededRandom(1),
    isTyped: true,
  });
  expect(question).toMatchObject({ id: 'vocab:own:en-hu', accepted });
});
