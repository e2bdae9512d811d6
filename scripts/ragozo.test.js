import { spawnSync } from 'node:child_process';

import { allLemmas } from '../src/learning/dictionary/entries.js';

function ragozo(words, input = '') {
  const { stdout, stderr, status } = spawnSync(process.execPath, ['scripts/ragozo.js', ...words], {
    input,
    encoding: 'utf8',
  });
  return { lines: stdout.split('\n').filter(Boolean), stderr, status };
}

test('conjugate prints readable tables', () => {
  const { lines, stderr } = ragozo(['conjugate', 'olvas']);
  expect(lines.slice(0, 2)).toEqual(['olvas: to read', 'sibilant, back']);
  expect(lines).toContainEqual(expect.stringMatching(/^ +te +olvasol +olvasod$/));
  expect(stderr).toBe('');
});

test('conjugate --tsv prints each shown form in order, a split command before the single word', () => {
  const { lines } = ragozo(['conjugate', '--tsv'], 'megír\nolvasni\nihat\n');
  expect(lines.filter((line) => line.startsWith('megír\timperative\tdefinite\t3sg'))).toEqual([
    'megír\timperative\tdefinite\t3sg\tírja meg',
    'megír\timperative\tdefinite\t3sg\tmegírja',
  ]);
  expect(lines).toContain('megír\tinfinitive\t-\t-\tmegírni');
  expect(lines).toContain('olvasni\tfuture\tyou\t1sg\tolvasni foglak');
  expect(lines).toContain('ihat\tpast\tindefinite\t1sg\tihattam');
});

test('--by-rule ignores the lexicon', () => {
  expect(ragozo(['conjugate', '--tsv', '--by-rule', 'nyit']).lines[0]).toBe(
    'nyit\tpresent\tindefinite\t1sg\tnyitek',
  );
});

test('find --tsv reads a Windows file, and leaves out guesses', () => {
  expect(ragozo(['find', '--tsv'], '\ufeffmentem\r\n\r\n blorgít \r\ndolgoz').lines).toEqual([
    'mentem\tmegy\tpast\tindefinite\t1sg',
    'mentem\tment\tpresent\tdefinite\t1sg',
    'dolgoz\tdolgozik\t-\t-\t-',
  ]);
});

test('a refused line is named, and the others are still answered', () => {
  expect(ragozo(['find', '--tsv'], '<b>\ngyere\n')).toEqual({
    lines: ['gyere\tjön\timperative\tindefinite\t2sg'],
    stderr: 'ragozo: line 1: "<b>": Use letters or digits, Hungarian or English.\n',
    status: 1,
  });
});

test('threads keep a long list’s answers in order, and name its refused line', () => {
  const words = [...new Set(allLemmas())].filter((lemma) => /^\p{L}+$/u.test(lemma)).slice(0, 1000);
  const input = Array(7).fill(words).flat().with(4000, 'x'.repeat(81)).join('\n');
  const shared = ragozo(['analyse', '--tsv', '--threads', '3'], input);
  expect([...new Set(shared.lines.map((line) => line.split('\t')[0]))]).toEqual(words);
  expect(shared.stderr).toMatch(/^ragozo: line 4001: [^\n]+\n$/);
  expect(shared).toEqual(ragozo(['analyse', '--tsv', '--threads', '1'], input));
});

test.each([
  [['conjugat', 'olvas'], '', /no command "conjugat"/],
  [['find', '--csv'], '', /no option "csv"/],
  [['find'], Buffer.from('kér', 'latin1'), /line 1 is not UTF-8/],
])('%j is refused with its cause', (words, input, message) => {
  expect(ragozo(words, input)).toEqual({
    lines: [],
    stderr: expect.stringMatching(message),
    status: 2,
  });
});
