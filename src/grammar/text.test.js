import fc from 'fast-check';
import { fold, normalise, tidy } from './text.js';

test('stored text is composed and trimmed, and keeps its case', () => {
  expect(tidy('\ufeff Jo\u0301\u00a0 napot\n')).toBe('Jó napot');
});

test('compared text ignores case and legacy accents, but keeps real ones', () => {
  expect(normalise(' FÕZ gyûjt kór')).toBe('főz gyűjt kór');
});

test('searched text has no accents', () => {
  expect(fold('Árvíztűrő tükörfúrógép')).toBe('arvizturo tukorfurogep');
});

test('tidying twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(tidy(tidy(text))).toBe(tidy(text));
    }),
  );
});

test('a heap of combining marks is cut short, and a letter keeps its own', () => {
  expect(normalise(`a${'\u0301\u0323'.repeat(40_000)}`).length).toBeLessThan(6);
  expect(normalise('Nguyễn'.normalize('NFD'))).toBe('nguyễn');
});
