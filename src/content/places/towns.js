/** A group of towns abroad, which all take the endings of "in". */
export const towns = (country, names) => ({ kind: 'town', country, in: names });
