import { saveRecords } from './records.js';

export const STORY_TYPES = ['storyFact', 'storyRewrite'];

/** The form's values by path, and the learner's own wordings by the answer's key. */
export async function readStory(tx) {
  const facts = await tx.all('SELECT id, json FROM storyFacts');
  const rewrites = await tx.all('SELECT id, text, basis FROM storyRewrites');
  return {
    values: Object.fromEntries(facts.map(({ id, json }) => [id, JSON.parse(json)])),
    rewrites: Object.fromEntries(rewrites.map(({ id, ...rewrite }) => [id, rewrite])),
  };
}

/** Saves values by path. One that is undefined is removed. */
export async function saveFacts(tx, values) {
  const paths = Object.keys(values);
  const kept = paths.filter((path) => values[path] !== undefined);
  await tx.run(
    'DELETE FROM storyFacts WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(paths.filter((path) => !kept.includes(path))),
  );
  const records = kept.map((id) => ({ id, json: JSON.stringify(values[id]) }));
  await saveRecords(tx, 'storyFact', records);
}

export const saveRewrite = (tx, key, { text, basis }) =>
  saveRecords(tx, 'storyRewrite', [{ id: key, text, basis }]);

export async function removeRewrite(tx, key) {
  await tx.run('DELETE FROM storyRewrites WHERE id = ?', key);
  tx.changed.add('storyRewrite');
}

export async function eraseStory(tx) {
  await tx.run('DELETE FROM storyFacts');
  await tx.run('DELETE FROM storyRewrites');
  // A mark remembers the answer that it was given for.
  await tx.run("DELETE FROM interviewMarks WHERE basis <> ''");
  for (const type of [...STORY_TYPES, 'interviewMark']) tx.changed.add(type);
}
