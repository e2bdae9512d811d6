import { rulesBrokenBy } from '../../../test/dictionary.js';
import { knownVerb, verbFor } from '../../grammar/verbs/index.js';
import { allEntries, allLemmas, allMeanings, entriesSpelt, entryById } from './entries.js';
import { glossFor, glossOf, isVulgar, verbGloss } from './glosses.js';
import { parseLine } from './line.js';

describe('a line', () => {
  test('gives every part of an entry', () => {
    expect(
      parseLine('szél#edge|n|edge; [dated] brim|B1|Ülj a szélére!|Sit at its edge.', 7),
    ).toEqual({
      id: 'noun:szél#edge',
      lemma: 'szél',
      tag: 'edge',
      partOfSpeech: 'noun',
      head: null,
      rank: 7,
      level: 'B1',
      senses: [
        { meaning: 'edge', label: null, takes: [] },
        { meaning: 'brim', label: 'dated', takes: [] },
      ],
      example: { hu: 'Ülj a szélére!', en: 'Sit at its edge.' },
    });
  });

  test('gives what a sense takes as slots, each with its choices', () => {
    const entry = parseLine('szót emel|vphr|to speak up {valakinél, valamiért/valami ellen}');
    expect(entry).toMatchObject({ partOfSpeech: 'phrase', head: 'verb', example: null });
    expect(entry.senses[0].takes).toEqual([
      [{ text: 'valakinél', case: 'adessive', postposition: null, isPerson: true }],
      [
        { text: 'valamiért', case: 'causal', postposition: null, isPerson: false },
        { text: 'valami ellen', case: 'nominative', postposition: 'ellen', isPerson: false },
      ],
    ]);
  });

  test.each([
    'ház|n',
    'ház|noun|house',
    'ház|n|house;home',
    'ház|n|[slang] house',
    'ház|n|house|C1',
    'fél|v|fear',
    'fél|v|to fear {valamitol}',
    'alma|n|apple|A1|Piros a alma.|The apple is red.',
  ])('such as %s breaks a rule', (line) => {
    expect(rulesBrokenBy(line)).toHaveLength(1);
  });
});

test('every entry is found by its id, and no other id finds one', () => {
  expect(allEntries().filter((entry) => entryById(entry.id) !== entry)).toEqual([]);
  expect(['', 'ház', 'verb:ház', 'noun:ház#x'].filter(entryById)).toEqual([]);
});

test('a spelling finds all its entries, whatever its letter case', () => {
  expect(entriesSpelt(' VÁR ').map(({ id }) => id)).toEqual(['verb:vár', 'noun:vár']);
});

test('the lemmas and meanings that the indexes read are those of the entries', () => {
  const meaningsOf = ({ senses }) => senses.map(({ meaning }) => meaning).join('; ');
  expect(allLemmas()).toEqual(allEntries().map(({ lemma }) => lemma));
  expect(allMeanings()).toEqual(allEntries().map(meaningsOf));
});

describe('a gloss', () => {
  test('has as many whole senses as fit a saved word, with their labels', () => {
    const entry = parseLine(`szó|n|word; [formal] term {valamire}; ${'x'.repeat(70)}`);
    expect(glossOf(entry)).toBe('word; term (formal)');
  });

  test('has vulgar senses only if the word is vulgar first of all', () => {
    const [decent, vulgar] = ['köcsög|n|jug; [vulgar] bastard', 'segg|n|[vulgar] arse'].map(
      parseLine,
    );
    expect([isVulgar(decent), glossOf(decent)]).toEqual([false, 'jug']);
    expect([isVulgar(vulgar), glossOf(vulgar)]).toEqual([true, 'arse (vulgar)']);
  });

  test('is empty for a word with no entry', () => {
    expect(glossFor('blorg', 'noun')).toBe('');
  });

  test('of a verb in föl- or -hat comes from the plain verb', () => {
    expect(verbGloss(knownVerb('fölvesz'))).toBe(glossFor('felvesz', 'verb'));
    expect(verbGloss(verbFor('olvashat'))).toBe('can read; may read');
  });
});
