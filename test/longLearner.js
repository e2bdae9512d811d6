// A learner of three years, with data that compresses no better than a real one's.
import { addDays, localDate } from '../src/learning/calendar.js';
import { pick, seededRandom } from '../src/learning/random.js';
import { newCard, rated, RATINGS } from '../src/learning/scheduling.js';
import { putRecords } from '../src/storage/records.js';
import { rebuildStats } from '../src/storage/stats.js';

const DAY = 24 * 60 * 60 * 1000;
const DAYS = 3 * 365;
const PERSONS = ['1sg', '2sg', '3sg', '1pl', '2pl', '3pl'];

/** Own words, a fifth with notes, and a rated card for each and for 1,000 curated ones. */
function wordsAndCards(tx, count, random, someText) {
  const someTime = () => tx.now() - Math.floor(random() * DAYS * DAY);
  const today = localDate(tx.now());
  const dates = Array.from({ length: 300 }, (_, day) => addDays(today, day));
  const stamp = (updatedAt) => ({ deleted: false, updatedAt, deviceId: tx.deviceId });
  const schedules = [newCard('', today)];
  while (schedules.length < 300)
    schedules.push(rated(pick(schedules, random), pick(RATINGS, random), today));
  const word = Array.from({ length: count }, () => {
    const createdAt = someTime();
    const notes = random() < 0.2 ? someText(6) : '';
    const fields = { hu: someText(1), en: someText(2), notes, sectionId: null, source: 'custom' };
    return { id: tx.newId(), ...fields, createdAt, ...stamp(createdAt) };
  });
  const curated = Array.from({ length: 1000 }, (_, index) => `curated:${someText(1)}${index}`);
  const flashcard = [...word.map(({ id }) => id), ...curated].map((wordId) => ({
    ...pick(schedules, random),
    wordId,
    dueDate: pick(dates, random),
    ...stamp(someTime()),
  }));
  return { word, flashcard };
}

/** Sessions of ten answers on every day, a sixth of them lessons, and a game after most. */
function practice(tx, answerCount, keys, random) {
  const records = { session: [], attempt: [], tokenSpend: [] };
  const count = answerCount / 10;
  for (let index = 0; index < count; index++) {
    const at = Math.round(tx.now() - DAYS * DAY * (1 - (index + 1) / count) - random() * 1e6 - 1e6);
    const id = tx.newId();
    const isLesson = random() < 1 / 6;
    const endedAt = at + 100_000 + Math.floor(random() * 100_000);
    records.session.push({
      ...{ id, kind: isLesson ? 'lesson' : 'drill', topicId: `topic-${Math.floor(random() * 60)}` },
      ...{ startedAt: at, endedAt, score: pick([70, 80, 90, 100], random), passed: true },
      ...{ activeDate: localDate(at), updatedAt: endedAt, deviceId: tx.deviceId },
    });
    if (random() < 0.95) records.tokenSpend.push({ id: tx.newId(), spentAt: endedAt + 5000 });
    for (let answer = 0; answer < 10; answer++) {
      records.attempt.push({
        ...{ id: tx.newId(), questionKey: pick(keys, random), correct: random() < 0.75 },
        ...{
          answeredAt: at + Math.floor((answer + random()) * 9000),
          sessionId: id,
          generation: 0,
        },
      });
    }
  }
  return records;
}

/** A quarter of the answers are wrong, which leaves most of the 6,000 questions outstanding. */
export async function addThreeYears(tx, { words, answers }) {
  const random = seededRandom(3);
  const syllable = () => pick([...'bdfghklmnprstvz'], random) + pick([...'aáeéioóöőuü'], random);
  const someWord = () => Array.from({ length: 2 + Math.floor(random() * 3) }, syllable).join('');
  const someText = (length) => Array.from({ length }, someWord).join(' ');
  const owned = wordsAndCards(tx, words, random, someText);
  const keys = [
    ...Array.from({ length: 250 }, someWord).flatMap((verb) =>
      ['present:def', 'present:indef', 'past:def'].flatMap((table) =>
        PERSONS.map((person) => `conj:${verb}:${table}:${person}`),
      ),
    ),
    ...owned.word.slice(0, 750).flatMap(({ id }) => [`vocab:${id}:en-hu`, `vocab:${id}:hu-en`]),
  ];
  const records = { ...owned, ...practice(tx, answers, keys, random) };
  for (const [type, list] of Object.entries(records)) await putRecords(tx, type, list);
  await rebuildStats(tx, keys);
}
