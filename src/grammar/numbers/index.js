export { counting } from './cardinals.js';
export { timeInWords } from './clock.js';
export { dateInDigits, dateInWords, dateProblem, MONTHS } from './dates.js';
export { numberInWords, sayNumber } from './say.js';
export { articleFor, spellOut } from './speech.js';
