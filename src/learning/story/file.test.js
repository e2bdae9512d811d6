import { readFileSync } from 'node:fs';
import { TODAY, writtenStories } from '../../../test/stories.js';
import { JOBS } from '../../content/story/jobs.js';
import { readStoryFile } from './file.js';
import { SECTIONS } from './steps/index.js';

test.each(writtenStories())('%s is a sound story', (_, story) => {
  expect(readStoryFile(story, TODAY).problems).toEqual([]);
});

test.each([
  [[], /^A story is one object of sections/],
  [{ Me: {} }, /^Me: There is no such field\. There are: me, home,/],
  [{ me: { surname: 'Kiss' } }, /^me\.surname: There is no such field\. There are: familyName,/],
  [{ me: 'Kiss Anna' }, /^me: Give its fields/],
  [{ me: { givenNames: ['A', 'B'] } }, /^me\.givenNames: Give one value\.$/],
  [
    { me: { birthplace: { town: 'Eger' } } },
    /^me\.birthplace: Give one value, or its name, country, where\.$/,
  ],
  [
    { work: { job: 'software' } },
    /^work\.job: "software" is not listed\. Try "software developer"\.$/,
  ],
  [{ father: { died: 2001 } }, /^father\.died: It does not apply with "life" as it is\.$/],
  [{ children: { list: { name: 'Ida' } } }, /^children\.list: Give a list/],
  [
    { children: { list: [{}, { born: '2010-06-31' }] } },
    /^children\.list\.2\.born: June has 30 days\.$/,
  ],
  [{ rewrites: { wedding: 'Nincs.' } }, /^rewrites\.wedding: This story has no such answer\.$/],
  [
    { rewrites: { job: 'a'.repeat(501) } },
    /^rewrites\.job: Give a text of up to 500 characters\.$/,
  ],
])('%j is refused with its cause', (json, cause) => {
  expect(readStoryFile(json, TODAY).problems).toEqual([expect.stringMatching(cause)]);
});

test('there are over 150 jobs, and no list has a value or a label twice', () => {
  expect(JOBS.length).toBeGreaterThan(150);
  const fieldsIn = (fields) =>
    Object.values(fields).flatMap((f) => (f.fields ? fieldsIn(f.fields) : f));
  const lists = SECTIONS.flatMap(({ fields }) => fieldsIn(fields)).map((f) => f.options?.() ?? []);
  const repeated = (texts) => texts.filter((text, at) => texts.indexOf(text) < at);
  for (const column of ['value', 'label']) {
    expect(lists.flatMap((list) => repeated(list.map((option) => option[column])))).toEqual([]);
  }
});

test('the manual names every field, and its example is sound', () => {
  const manual = readFileSync('docs/interview.md', 'utf8');
  const missing = SECTIONS.flatMap(({ id, fields }) => {
    const row = manual.split('\n').find((line) => line.split('|')[1]?.includes(`\`${id}\``));
    return Object.keys(fields).filter((name) => !row.includes(`\`${name}\``));
  });
  expect(missing).toEqual([]);
  const example = JSON.parse(/```json([^`]+)/.exec(manual)[1]);
  expect(readStoryFile(example, TODAY).problems).toEqual([]);
});
