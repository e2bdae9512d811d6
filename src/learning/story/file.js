// A story as a JSON file. Unlike the form, a file can name what does not exist or does not apply.

import { tidy } from '../../grammar/text.js';
import { answersTo } from './answers/index.js';
import { checkStory, isRecord } from './check.js';
import { LONGEST_REWRITE } from './paths.js';
import { basisOf } from './rewrites.js';
import { SECTIONS } from './steps/index.js';
import { isBlank } from './values.js';

const unknownIn = (given, known, base) =>
  Object.keys(given)
    .filter((name) => !known.includes(name))
    .map((name) => `${base}${name}: There is no such field. There are: ${known.join(', ')}.`);

function listProblems(field, raw, path, check) {
  if (!Array.isArray(raw)) return [`${path}: Give a list, in square brackets.`];
  if (raw.length > field.most) return [`${path}: List up to ${field.most}.`];
  return raw.flatMap((item, at) => problemsIn(field.fields, item, `${path}.${at + 1}`, check));
}

function problemsIn(fields, raw, base, check) {
  if (raw == null) return [];
  if (!isRecord(raw)) return [`${base}: Give its fields, in curly brackets.`];
  const ofField = ([name, field]) => {
    const path = `${base}.${name}`;
    if (isBlank(raw[name])) return [];
    if (check.idle.has(path)) return `${path}: It does not apply with "${field.when[0]}" as it is.`;
    if (field.type === 'list') return listProblems(field, raw[name], path, check);
    return check.problems[path] ? `${path}: ${check.problems[path]}` : [];
  };
  return [
    ...unknownIn(raw, Object.keys(fields), `${base}.`),
    ...Object.entries(fields).flatMap(ofField),
  ];
}

function readRewrites(given, answers) {
  const [rewrites, problems] = [{}, []];
  for (const [key, text] of Object.entries(given)) {
    const answer = answers.find((each) => each.key === key);
    if (!answer) problems.push(`rewrites.${key}: This story has no such answer.`);
    else if (typeof text !== 'string' || tidy(text).length > LONGEST_REWRITE) {
      problems.push(`rewrites.${key}: Give a text of up to ${LONGEST_REWRITE} characters.`);
    } else if (!isBlank(text)) rewrites[key] = { text: tidy(text), basis: basisOf(answer) };
  }
  return { rewrites, problems };
}

// No story is nested deeper than children.list[0].birthplace.name.
const DEEPEST = 5;

const isTooDeep = (value, depth = 0) =>
  typeof value === 'object' &&
  value !== null &&
  (depth >= DEEPEST || Object.values(value).some((inner) => isTooDeep(inner, depth + 1)));

/** `{ story, rewrites, problems }` from parsed JSON. Each problem names its field. */
export function readStoryFile(json, today) {
  if (!isRecord(json) || isTooDeep(json)) {
    return { problems: ['A story is one object of sections, such as {"me": {"born": 1985}}.'] };
  }
  const { rewrites: given, ...story } = json;
  const check = checkStory(story, today);
  const { rewrites, problems } = isRecord(given ?? {})
    ? readRewrites(given ?? {}, answersTo(check.facts))
    : { problems: ['rewrites: Give texts by the keys of their answers, in curly brackets.'] };
  return {
    story,
    rewrites,
    problems: [
      ...unknownIn(json, [...SECTIONS.map(({ id }) => id), 'rewrites'], ''),
      ...SECTIONS.flatMap(({ id, fields }) => problemsIn(fields, story[id], id, check)),
      ...problems,
    ],
  };
}
