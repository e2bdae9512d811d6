import { useContext } from 'react';
import Hungarian from '../Hungarian.js';
import TappableWords from '../tappable/TappableWords.js';
import { PickContext } from '../tappable/WordTaps.js';

// An ending (-ban), a stem (olvas-) or letters (sz, a, á) would be looked up as words that they are not.
const PIECE_OF_WORD = /(?:^|[\s/(])-|-(?:$|[\s/,)])/;
const SYLLABLE = /[aáeéiíoóöőuúüű]\p{L}|\p{L}[aáeéiíoóöőuúüű]|^ő$/iu;

/** The Hungarian of a Markdown text. `text` is its children's, with no marks. */
export default function HungarianSpan({ text, style, children }) {
  const isTappable = useContext(PickContext) && SYLLABLE.test(text) && !PIECE_OF_WORD.test(text);
  if (isTappable) return <TappableWords hu={text} style={style} />;
  return <Hungarian style={style}>{children}</Hungarian>;
}
