import { InputError } from './InputError.js';
import { describe as describeInput, rows } from './say.js';

test('there is a row for each way of saying it', () => {
  expect(rows('12')).toEqual([['tizenkettő'], ['tizenkét']]);
  expect(rows('14:30')).toContainEqual(['fél három']);
});

test('words are shown with their digits', () => {
  expect(describeInput('tizennegyedikén')).toBe('tizennegyedikén: 14-én\n  tizennegyedikén');
});

test.each([
  ['1921-ban', 'The ending -ban does not suit the sound of 1921. Write 1921-ben.'],
  ['ház', 'That has no number, date or time.'],
])('%s is refused with the reason', (input, message) => {
  expect(() => rows(input)).toThrow(new InputError(message));
});
