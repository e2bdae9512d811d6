import { Fragment, memo, useEffect, useMemo, useRef } from 'react';
import { Platform, Text } from 'react-native';
import { piecesOf } from '../../learning/reader/layout.js';
import { themedStyles } from '../../theme.js';
import Hungarian, { IN_HUNGARIAN } from '../Hungarian.js';
import { CONTROL_KEYS, placeKeyboard } from '../keyboard';

const NONE = [];

/** A word joiner keeps 1-jéig on one line. */
const unbroken = (word) => word.replace(/(\d)-/, '$1-\u2060');

/**
 * A sentence whose words can be tapped, for use inside a text. `onPick` gets `{ sentence, place }`.
 * To a keyboard or screen reader it is one link, so that it reads as prose: it opens its first word,
 * and the word's card steps on from there. `chosen` and `dotted` are places, and `stressed` are words.
 */
function Sentence({ sentence, chosen = NONE, dotted = NONE, stressed = NONE, onPick, style }) {
  const styles = useStyles();
  const pieces = useMemo(() => piecesOf(sentence.hu), [sentence.hu]);
  const [first] = pieces;
  const link = useRef(null);
  const isOpen = chosen !== NONE;
  useEffect(() => {
    const view = link.current;
    // A closing card takes the focus with it.
    return isOpen ? () => placeKeyboard(view) : undefined;
  }, [isOpen]);
  const picker = (place) => (event) => {
    event?.stopPropagation();
    onPick({ sentence, place });
  };
  // On a phone each word is a link of its own already.
  const asLink = Platform.OS === 'web' &&
    first.word && { role: 'link', tabIndex: 0, ...CONTROL_KEYS, onPress: picker(first.place) };
  return (
    <Hungarian ref={link} {...asLink} style={style}>
      {pieces.map(({ gap, word, place }) => (
        <Fragment key={place ?? 'end'}>
          {gap}
          {word && (
            <Text
              accessibilityLanguage={IN_HUNGARIAN.accessibilityLanguage}
              onPress={picker(place)}
              style={[
                stressed.includes(word) && styles.stressed,
                dotted.includes(place) && styles.dotted,
                chosen.includes(place) && styles.chosen,
              ]}
            >
              {unbroken(word)}
            </Text>
          )}
        </Fragment>
      ))}
    </Hungarian>
  );
}

export default memo(Sentence);

const useStyles = themedStyles((colors) => ({
  dotted: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accent,
  },
  stressed: { color: colors.ending },
  chosen: { color: colors.text, backgroundColor: colors.hintTile, borderRadius: 4 },
}));
