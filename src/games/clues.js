const SENSES_SHOWN = 2;

/** As much of a gloss as can be read in the middle of a game. */
export const briefly = (gloss) => gloss.split('; ').slice(0, SENSES_SHOWN).join('; ');
