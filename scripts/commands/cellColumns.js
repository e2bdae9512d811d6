/** tense, object, person, with a dash for what a cell lacks */
export const cellColumns = ({ tense, object, person }) => [
  tense ?? '-',
  object ?? '-',
  person ?? '-',
];
