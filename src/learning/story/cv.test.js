import { TODAY, writtenStory } from '../../../test/stories.js';
import { storyCv } from './cv.js';
import { handoutHtml, handoutText, tutorAnswers } from './handout.js';
import { HIDING, withWordsHidden } from './hiding.js';

const paragraphsOf = (story) => storyCv(story, TODAY).paragraphs.map(({ hu }) => hu);

test('the CV is formal prose, from birth to motives', () => {
  const [first, parents, career, family] = paragraphsOf(writtenStory('03'));
  expect(first).toMatch(/^Alulírott Katz Miriam 1944\. október 23-án születtem Nagyváradon\. /);
  expect(parents).toContain(
    'Édesapám, Weisz Jenő, 1912-ben született. Órás volt, 1944-ben hunyt el.',
  );
  expect(career).toMatch(
    /vegyészként dolgoztam egy laboratóriumban\. 2006-ban vonultam nyugdíjba\.$/,
  );
  expect(family).toContain('Három gyermekem született: két fiú és egy lány.');
  expect(storyCv(writtenStory('03'), TODAY).closing.map(({ hu }) => hu)).toEqual([
    'Haifa, 2027. január 6.',
    'Katz Miriam',
  ]);
});

test('it never mixes the example with facts', () => {
  expect(paragraphsOf(writtenStory('10'))).toEqual(['A nevem van der Merwe Pieter-Jan.']);
  expect(storyCv({}, TODAY).isExample).toBe(true);
});

test('each stage of practice hides what the last did, and more', () => {
  const [text] = paragraphsOf(writtenStory('01'));
  const hidden = HIDING.map(({ value }) => withWordsHidden(text, value));
  const blanks = hidden.map((each) => [...each.matchAll(/_/g)].map(({ index }) => index));
  expect(hidden[0]).toBe(text);
  expect(hidden.at(-1)).toMatch(/^A________ M_____ S____ J___ ____\. f______ ____ /);
  blanks.slice(1).forEach((now, at) => {
    expect(now).toEqual(expect.arrayContaining(blanks[at]));
    expect(now.length).toBeGreaterThan(blanks[at].length);
  });
});

test('half of the words are hidden even in a short paragraph', () => {
  expect(withWordsHidden('Jelenleg fogorvosként dolgozom Pécsen.', 0.5).match(/_+/g)).toHaveLength(
    2,
  );
});

test("a learner's text stays text in the printed page", () => {
  const story = { home: { address: '<img src=x> & "Co"' }, work: { job: 'nurse' } };
  const rewrites = { job: { text: '</p><script>alert(1)</script>', basis: '' } };
  const parts = [storyCv(story, TODAY), tutorAnswers(story, rewrites, TODAY)];
  const html = handoutHtml(...parts);
  expect(html).toContain('A lakcímem &lt;img src=x&gt; &amp; &quot;Co&quot;.');
  expect(html).not.toMatch(/<img|<script/);
  expect(handoutText(...parts)).toContain('</p><script>alert(1)</script>');
});
