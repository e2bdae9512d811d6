import { deal, forEveryDeal } from '../../../test/games.js';
import { acceptableForms, formsOf, knownVerb } from '../../grammar/verbs/index.js';
import {
  playSuffixTrain,
  spell,
  startSuffixTrain,
  TIMETABLE,
  wagonsOf,
  waysToSpell,
} from './rules.js';

const couple = (state, wagons) =>
  wagons.reduce((now, wagon) => playSuffixTrain(now, { type: 'couple', wagon }), state);
const send = (state, wagons) => playSuffixTrain(couple(state, wagons), { type: 'depart' });
const next = (state) => playSuffixTrain(state, { type: 'next' });

test('a linking vowel rides with the suffix after it', () => {
  const parts = [
    { role: 'stem', text: 'olvas' },
    { role: 'link', text: 'o' },
    { role: 'tense', text: 'tt' },
  ];
  expect(wagonsOf({ parts }).map((wagon) => wagon.text)).toEqual(['olvas', 'ott']);
});

test('each train spells the form to learn, and stands among at least three decoys', () =>
  forEveryDeal(startSuffixTrain, ({ trains }) => {
    expect(trains.map((train) => train.wagons.length)).toEqual(TIMETABLE.map((t) => t.length));
    for (const { verb, cell, wagons, yard } of trains) {
      expect(spell(wagons)).toBe(formsOf(verb, cell)[0]);
      expect(yard).toEqual(expect.arrayContaining(wagons));
      expect(yard.length - wagons.length).toBeGreaterThanOrEqual(3);
    }
  }));

test('no decoy can be part of an acceptable form', () =>
  forEveryDeal(startSuffixTrain, ({ trains }) => {
    for (const { verb, cell, wagons, yard } of trains) {
      const used = acceptableForms(verb, cell).flatMap((form) => waysToSpell(form, yard).flat());
      expect(used.filter((wagon) => !wagons.includes(wagon))).toEqual([]);
    }
  }));

test('a variant form that the wagons can spell is accepted', () => {
  const [stem, mood, ending] = ['kér', 'j', 'él'].map((text) => ({ text }));
  const cell = { tense: 'imperative', object: 'indefinite', person: '2sg' };
  const train = {
    verb: knownVerb('kér'),
    cell,
    wagons: [stem, mood, ending],
    accepted: ['kérjél', 'kérj'],
  };
  const state = { ...deal(startSuffixTrain), trains: [train] };
  expect(send(state, [stem, mood]).last).toMatchObject({ isRight: true, form: 'kérj' });
});

test('the right wagons in the wrong order are a miss, which shows the form', () => {
  const start = deal(startSuffixTrain);
  const { wagons } = start.trains[0];
  expect(send(start, [...wagons].reverse()).last).toEqual({
    isRight: false,
    form: spell(wagons),
    points: 0,
  });
});

test('a train takes four wagons, each once, gives them back, and cannot leave empty', () => {
  const start = deal(startSuffixTrain);
  const { yard } = start.trains[0];
  const full = couple(start, [yard[0], ...yard]);
  expect(full.coupled).toEqual(yard.slice(0, 4));
  const shorter = playSuffixTrain(full, { type: 'uncouple', slot: 0 });
  expect(shorter.coupled).toEqual(yard.slice(1, 4));
  expect(send(start, [])).toBe(start);
});

test('a train earns ten a wagon, and five for each right one just before it', () => {
  const start = deal(startSuffixTrain);
  const end = start.trains.reduce((state, train) => next(send(state, train.wagons)), start);
  expect(end).toMatchObject({ score: 260 + 140, isOver: true });
});
