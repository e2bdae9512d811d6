const SPAN = /(\*\*.+?\*\*|\*.+?\*|~~.+?~~)/;
const MARKS = [
  ['**', 'bold'],
  ['*', 'hungarian'],
  ['~~', 'wrong'],
];

/** Splits text on its marks: *Hungarian*, **bold** and ~~a wrong form~~. */
export const spansOf = (markedText) =>
  markedText.split(SPAN).map((text, index) => {
    if (index % 2 === 0) return { kind: 'plain', text };
    const [mark, kind] = MARKS.find(([opening]) => text.startsWith(opening));
    return { kind, text: text.slice(mark.length, -mark.length) };
  });

/** Marked text as a screen reader should hear it, which cannot see that a form is struck out. */
export const spokenText = (markedText) =>
  spansOf(markedText)
    .map(({ kind, text }) => (kind === 'wrong' ? `${text} (wrong)` : text))
    .join('');

/** A word joiner keeps a line from breaking between a suffix and its hyphen: -ban. */
export const keepSuffixesWhole = (text) => text.replace(/(^|[\s/(])-(?=\S)/g, '$1-\u2060');

/** The Owl's line or a cheer, if there is one, for an English voice. */
export const spokenLine = (line) =>
  line ? (line.meaning ?? `The Owl says: ${spokenText(line.text)}`) : '';
