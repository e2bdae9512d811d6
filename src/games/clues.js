const SENSES_SHOWN = 2;

/** As much of a gloss as can be read in the middle of a game. */
export const briefly = (gloss) => gloss.split('; ').slice(0, SENSES_SHOWN).join('; ');

/** The word with no note in its meaning that gives it away: "to do with (mit kezd)". */
export const asClue = ({ hu, en }) => ({
  hu,
  en: en.replace(/ \(.*?\)/g, (note) => (note.includes(hu) ? '' : note)),
});
