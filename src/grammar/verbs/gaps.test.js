import { cellNamed } from '../../../test/verbs.js';
import {
  acceptableForms,
  commonVerbs,
  formsOf,
  knownVerb,
  objectNote,
  potentialOf,
  verbFor,
  whyEmpty,
} from './index.js';

const shown = (id, name) => formsOf(verbFor(id), cellNamed(name));

test('a -hat verb opens with its own plain verb, and takes an object only if that does', () => {
  const strays = commonVerbs().filter((verb) => {
    const opened = potentialOf(verb) && verbFor(potentialOf(verb).key);
    return opened && (opened.potentialOf !== verb.id || opened.transitivity !== verb.transitivity);
  });
  expect(strays.map(({ id }) => id)).toEqual([]);
  expect(shown('megérkezhet', 'present definite 3sg')).toEqual([]);
});

test('an -ik verb whose rare object is never a person has no -lak form', () => {
  const ids = ['esküszik', 'lakik', 'esküdhet#esküszik'];
  expect(ids.flatMap((id) => shown(id, 'present you 1sg'))).toEqual([]);
  expect(whyEmpty(knownVerb('esküszik'), cellNamed('present you 1sg'))).toMatch(
    /never has a person/,
  );
});

test.each(['kerül', 'hasonlít', 'ragad', 'céloz'])('%s takes an object in some meanings', (id) => {
  expect(objectNote(knownVerb(id))).toMatch(/in some of its meanings/);
  expect(shown(id, 'present you 1sg')).not.toEqual([]);
});

test('a form of one meaning does not pass to the prefixed verbs', () => {
  const pasts = ['telik', 'megtelik'].map((id) => shown(id, 'past indefinite 3sg'));
  expect(pasts).toEqual([['telt', 'tellett'], ['megtelt']]);
});

test('a -lik verb shows its imperative if that is settled, and otherwise tolerates it', () => {
  const cell = 'imperative indefinite 3sg';
  expect(['hanyatlik', 'kotlik', 'hajlik', 'megbotlik'].map((id) => shown(id, cell)[0])).toEqual([
    'hanyatoljon',
    'kotoljon',
    'hajoljon',
    'botoljon meg',
  ]);
  expect(shown('csuklik', cell)).toEqual([]);
  expect(acceptableForms(knownVerb('csuklik'), cellNamed(cell))).toContain('csukoljon');
});
