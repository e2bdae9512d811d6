// Checks the lessons named, or all, as the tests do: node scripts/checkLessons.js to-be present

import { LESSONS } from '../src/content/lessons/index.js';
import { lessonQuestions } from '../src/learning/lessons.js';
import { lessonFaults } from '../test/course/faults.js';
import { solverScores } from '../test/solvers.js';

const ids = process.argv.length > 2 ? process.argv.slice(2) : LESSONS.map(({ id }) => id);
const lessons = LESSONS.filter(({ id }) => ids.includes(id));

for (const id of ids) {
  const lesson = lessons.find((each) => each.id === id);
  const faults = lesson ? await lessonFaults(lesson) : ['There is no such lesson.'];
  console.log([`${id}: ${faults.length === 0 ? 'ok' : 'FAULTS'}`, ...faults].join('\n  '));
  if (faults.length > 0) process.exitCode = 1;
}

const best = solverScores(lessons.flatMap(({ id }) => lessonQuestions(id)))
  .sort((a, b) => b.percent - a.percent)
  .slice(0, 4)
  .map(({ name, percent }) => `${name} ${percent.toFixed(0)}%`);
console.log(`The best blind solvers over these (the whole course allows 33%): ${best.join(', ')}`);
