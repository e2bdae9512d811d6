/**
 * An answer. `say(facts, person)` lists its phrases: the first is the short answer, and the fuller
 * one adds those of the rest that are known. With no first phrase, a model answer stands in.
 * - `when(facts)`: whether the question is put at all.
 * - `about(facts)`: the relative that it is about. `each(facts)`: the relatives, one answer for each.
 */
export const answer = (id, title, say, rest) => ({ id, title, say, ...rest });

/** A phrase that takes the short answer's place in the fuller one. */
export const instead = (phrase) => phrase && { ...phrase, replacesShort: true };

/** The answers, each with these options unless it has its own. */
export const sharing = (options, answers) => answers.map((each) => ({ ...options, ...each }));
