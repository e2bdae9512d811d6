/**
 * A reading is one thing that a word may be; docs/analyser.md lists its fields. `text` is the form
 * rightly spelt, and `parts` join up to it: a part that is a word has its `lemma`, and any other its
 * `meaning`. Every reading has every field, as code runs much faster on objects of one shape.
 */
export const newReading = (lemma, partOfSpeech, source, cell, form, text, parts) => ({
  lemma,
  partOfSpeech,
  source,
  cell,
  form,
  text,
  parts,
  label: null,
  nominal: undefined,
  verb: undefined,
  place: undefined,
  number: undefined,
  meaning: undefined,
});
