// Old code pages had no ő or ű, and text typed for them still circulates with õ and û.
const LEGACY = { õ: 'ő', ô: 'ő', û: 'ű', ũ: 'ű' };
const ACCENTED = /[áéíóöőúüű]/;
// Most words that are looked up need nothing done to them.
const PLAIN_WORD = /^[a-záéíóöőúüű]*$/;
const MAY_BE_UNTIDY = /[^ -~áéíóöőúüűÁÉÍÓÖŐÚÜŰ]|^ | $| {2}/;

/** Text as it is stored: composed accents, single spaces, none at the ends, nothing invisible. */
export const tidy = (text) =>
  !MAY_BE_UNTIDY.test(text)
    ? text
    : text
        .replace(/[\u00ad\u200b\ufeff]/g, '')
        // No letter has more marks than this, and composing a long run of them takes quadratic time.
        .replace(/(\p{M}{4})\p{M}+/gu, '$1')
        .normalize('NFC')
        .replace(/\s+/g, ' ')
        .trim();

/** Text as it is compared: letter case does not count, accents do (kor, kór, kör). */
export const normalise = (text) =>
  PLAIN_WORD.test(text)
    ? text
    : tidy(text)
        .toLowerCase()
        .replace(/[õôûũ]/g, (letter) => LEGACY[letter]);

export const hasAccents = (text) => ACCENTED.test(text);

/** For text that is already normalised. On a whole list, a callback would take ten times as long. */
export const withoutAccents = (text) =>
  hasAccents(text)
    ? text
        .replace(/á/g, 'a')
        .replace(/é/g, 'e')
        .replace(/í/g, 'i')
        .replace(/[óöő]/g, 'o')
        .replace(/[úüű]/g, 'u')
    : text;

/** Text as it is searched: foz finds főz. */
export const fold = (text) => withoutAccents(normalise(text));

export const capitalise = (text) => text[0].toUpperCase() + text.slice(1);
