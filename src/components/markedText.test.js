import { keepSuffixesWhole, spansOf, spokenText } from './markedText.js';

test('marks become spans', () => {
  const spans = spansOf('After **s**: *olvasol*, not ~~olvassz~~').filter(
    ({ kind }) => kind !== 'plain',
  );
  expect(spans).toEqual([
    { kind: 'bold', text: 's' },
    { kind: 'hungarian', text: 'olvasol' },
    { kind: 'wrong', text: 'olvassz' },
  ]);
});

test('a screen reader hears that a struck form is wrong', () => {
  expect(spokenText('*kérek*, not ~~kérok~~')).toBe('kérek, not kérok (wrong)');
});

test('only the hyphen of a suffix is joined to what follows', () => {
  expect(keepSuffixesWhole('-ban/-ben, well-known, meg- ')).toBe(
    '-\u2060ban/-\u2060ben, well-known, meg- ',
  );
});
