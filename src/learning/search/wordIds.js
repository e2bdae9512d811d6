/** A word's id is its entry's. A word with no entry has one of the same shape: `verb:olvashat`. */
export function wordIdOf({ entry, verb, nominal, partOfSpeech, lemma }) {
  if (entry && !verb?.derivation) return entry.id;
  return `${partOfSpeech}:${verb?.key ?? nominal?.id ?? lemma}`;
}

/** The parameters that open a ranked reading's word page on its cell. */
export const wordParams = (reading) => ({
  text: reading.text,
  wordId: wordIdOf(reading),
  cell: reading.cell,
});

/** The same for a search's match. */
export const matchParams = ({ id, lemma, readings: [first] }) => ({
  text: first?.text ?? lemma,
  wordId: id,
  cell: first?.cell,
});

export const lemmaIn = (wordId) => wordId.replace(/^\w+:|#.*/g, '');
