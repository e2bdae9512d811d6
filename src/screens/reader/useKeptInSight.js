import { useEffect, useRef, useState } from 'react';
import { piecesOf } from '../../learning/reader/layout.js';

// About a line and a half, by which the guess at a word's height may be out.
const MARGIN = 50;

const boxOf = (view) =>
  new Promise((resolve) => view.measureInWindow((_, top, __, height) => resolve({ top, height })));

/** How far down its block a word is, by the words before it: a phone cannot measure one. */
function shareBefore(block, { sentence, place = 0 }) {
  const pieces = block.flatMap((each) => piecesOf(each.hu).map((piece) => ({ ...piece, each })));
  const lengthOf = (some) =>
    some.reduce((sum, { gap, word = '' }) => sum + gap.length + word.length, 0);
  const at = pieces.findIndex((piece) => piece.each === sentence && piece.place >= place);
  return lengthOf(pieces.slice(0, Math.max(at, 0))) / lengthOf(pieces);
}

/**
 * Scrolls a list of blocks so that a spot, `{ sentence, place }`, is not under the word's card or
 * off the screen. `frameProps` go on the view around the list, and `markRef` on the spot's block.
 */
export function useKeptInSight(blocks, spot) {
  const frame = useRef(null);
  const list = useRef(null);
  const markRef = useRef(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);
  const { sentence, place } = spot ?? {};

  useEffect(() => {
    const block = blocks.find((each) => each.includes(sentence));
    // A block that is not drawn is one that the reader has scrolled far away from.
    if (!block || !markRef.current) return;
    Promise.all([boxOf(frame.current), boxOf(markRef.current)]).then(([seen, mark]) => {
      const y = mark.top - seen.top + mark.height * shareBefore(block, { sentence, place });
      if (y > 0 && y < seen.height - MARGIN) return;
      list.current?.scrollToOffset({
        offset: offset.current + y - seen.height / 2,
        animated: false,
      });
    });
  }, [blocks, sentence, place, height]);

  return {
    markRef,
    frameProps: {
      ref: frame,
      collapsable: false,
      onLayout: (event) => setHeight(event.nativeEvent.layout.height),
    },
    listProps: {
      ref: list,
      scrollEventThrottle: 16,
      onScroll: (event) => (offset.current = event.nativeEvent.contentOffset.y),
    },
  };
}
