// A table row is one line of Markdown, so a line break inside a cell is written as an entity.
const LINE_BREAK = '&#10;';

export const lines = (parts) => parts.filter(Boolean).join(LINE_BREAK);
export const hungarian = (text) => `*${text}*`;
export const withMeaning = (word, gloss) => lines([hungarian(word), gloss.split(/; | \(/)[0]]);

export function required(value, description) {
  if (!value) throw new Error(`A table asks for ${description}, which does not exist.`);
  return value;
}

export const firstForm = (forms, word) => hungarian(required(forms[0], `a form of ${word}`));
