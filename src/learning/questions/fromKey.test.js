import { lessonQuestions } from '../lessons.js';
import { sample, seededRandom } from '../random.js';
import { itemForKey } from './fromKey.js';
import { DRILL_TOPICS, LEVELS } from './topics.js';

const random = seededRandom(1);

test.each(DRILL_TOPICS)('every key of $id makes its question again', (topic) => {
  const items = LEVELS.flatMap((level) => topic.pool(level));
  expect(items.map(({ key }) => key).filter((key) => !itemForKey(key))).toEqual([]);
  for (const item of sample(items, 5, random)) {
    const { id, answer } = item.build(random);
    expect(itemForKey(item.key).build(random)).toMatchObject({ id, answer });
  }
});

test('so does a key of a lesson, or of "Drill this verb"', () => {
  const [question] = lessonQuestions('present');
  expect(itemForKey(question.id).build(random)).toEqual(question);
  expect(itemForKey('conj:horgászik:past:indef:1pl').build(random).answer).toBe('horgásztunk');
});

test.each([
  '',
  'conj',
  'constructor:x',
  'conj:születik:imperative:indef:1sg',
  'conj:zubrikol:past:indef:1sg',
  'decl:könyvelő:translative:sg:3pl',
  'decl:ház:gone:sg',
  'decl:ház:dative:sg:4sg',
  'decl:zsiráf:dative:sg',
  'gap:gone-1:ház',
  'ask:gone:ház',
  'say:olvas',
  'lesson:gone:ház',
])('"%s" is no question', (key) => {
  expect(itemForKey(key)).toBeUndefined();
});
