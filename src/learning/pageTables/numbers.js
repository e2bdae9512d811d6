import { numberInWords, timeInWords } from '../../grammar/numbers/index.js';
import { hungarian, required } from './text.js';

const COLUMNS = {
  cardinal: ['how many', {}],
  ordinal: ['which', { kind: 'ordinal' }],
  day: ['the date', { kind: 'day' }],
  onDay: ['on that day', { kind: 'day', case: 'superessive' }],
  group: ['how many of us', { kind: 'group' }],
  times: ['how many times', { kind: 'times' }],
};

export const NUMBER_TABLES = {
  numbers: (names, numbers) => [
    ['number', ...names.map((name) => COLUMNS[name][0])],
    ...numbers.map((digits) => [
      digits,
      ...names.map((name) =>
        hungarian(required(numberInWords(Number(digits), COLUMNS[name][1]), `${name} ${digits}`)),
      ),
    ]),
  ],

  times: (_, times) => [
    ['time', 'it is', 'at'],
    ...times.map((digits) => {
      const [hour, minute] = digits.split(':').map(Number);
      const said = (caseId) => hungarian(timeInWords({ hour, minute }, { case: caseId }));
      return [digits, said('nominative'), said('temporal')];
    }),
  ],
};
