import { Fragment, memo, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import Sentence from '../../components/tappable/Sentence.js';
import { placesWithCards } from '../../learning/reader/cards.js';
import { useSteps } from '../../state/useSteps.js';
import { GAP, themedStyles } from '../../theme.js';

/** Each sentence's places with cards. One is read in a turn, so that drawing and scrolling never wait. */
function useDotted(block, cards) {
  const [dotted, setDotted] = useState([]);
  const steps = useMemo(() => {
    const found = [];
    const readers = block.map(
      (sentence, at) => () => (found[at] = placesWithCards(cards, sentence)),
    );
    return cards?.size ? [...readers, () => setDotted(found)] : [];
  }, [block, cards]);
  useSteps(steps);
  return cards?.size ? dotted : [];
}

/** Some sentences. `picked` is the one with the `chosen` places, and `heard` the one being said. */
function TextBlock({ ref, block, cards, showsEnglish, picked, chosen, heard, onPick }) {
  const styles = useStyles();
  const dotted = useDotted(block, cards);
  // Plain text first: a view for each word is made afterwards, between frames.
  const hasWords = useDeferredValue(true, false);
  return (
    <View ref={ref} testID="block" style={styles.block}>
      <Hungarian variant="body" style={styles.text}>
        {!hasWords && block.map(({ hu }) => hu).join(' ')}
        {hasWords &&
          block.map((sentence, at) => (
            <Fragment key={at}>
              {at > 0 && ' '}
              <Sentence
                sentence={sentence}
                chosen={sentence === picked ? chosen : undefined}
                dotted={dotted[at]}
                style={sentence === heard && styles.heard}
                onPick={onPick}
              />
            </Fragment>
          ))}
      </Hungarian>
      {showsEnglish && <AppText color="mutedText">{block[0].en}</AppText>}
    </View>
  );
}

export default memo(TextBlock);

const useStyles = themedStyles((colors) => ({
  block: { paddingHorizontal: GAP + 2, paddingVertical: GAP / 2, backgroundColor: colors.card },
  text: { fontSize: 19, lineHeight: 34 },
  heard: { backgroundColor: colors.tile },
}));
