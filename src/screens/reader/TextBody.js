import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import { column } from '../../components/layout.js';
import Row from '../../components/Row.js';
import { blocksOf } from '../../learning/reader/layout.js';
import { useCardIndex } from '../../state/useCardIndex.js';
import { GAP, RADIUS, TARGET, themedStyles } from '../../theme.js';
import TextBlock from './TextBlock.js';
import { useKeptInSight } from './useKeptInSight.js';

// Enough to fill a phone's screen, however the text is divided.
const FIRST_LINES = 22;
const LINE_LENGTH = 35;

function countFirstBlocks(blocks) {
  let lines = 0;
  const past = blocks.findIndex((block) => {
    lines += Math.ceil(block.reduce((sum, { hu }) => sum + hu.length, 0) / LINE_LENGTH);
    return lines > FIRST_LINES;
  });
  return past < 0 ? blocks.length : past + 1;
}

/** The text as a list, which draws only what is near the window. `top` and `foot` scroll with it. */
export default function TextBody({ text, tapped, heard, showsEnglish, top, foot, onPick }) {
  const styles = useStyles();
  const cards = useCardIndex();
  const blocks = useMemo(
    () =>
      showsEnglish
        ? text.paragraphs.flat().map((sentence) => [sentence])
        : blocksOf(text.paragraphs),
    [text, showsEnglish],
  );
  const { frameProps, listProps, markRef } = useKeptInSight(
    blocks,
    tapped ?? (heard && { sentence: heard }),
  );

  function renderItem({ item: block }) {
    const within = (sentence) => (block.includes(sentence) ? sentence : undefined);
    const picked = within(tapped?.sentence);
    return (
      <TextBlock
        ref={(tapped ? picked : within(heard)) && markRef}
        {...{ block, cards, showsEnglish, picked, onPick }}
        chosen={picked && tapped.lookUp.places}
        heard={within(heard)}
      />
    );
  }

  return (
    <View {...frameProps} style={styles.frame}>
      <FlatList
        {...listProps}
        data={blocks}
        renderItem={renderItem}
        initialNumToRender={countFirstBlocks(blocks)}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={[column, styles.content]}
        ListHeaderComponent={
          <>
            <AppText variant="small" style={styles.hint}>
              Tap any word. Underlined ones have cards.
            </AppText>
            <Row wrap style={[styles.edge, styles.top, text.title && styles.titled]}>
              {text.title && (
                <Hungarian
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  color="heading"
                  style={styles.title}
                >
                  {text.title}
                </Hungarian>
              )}
              {top}
            </Row>
          </>
        }
        ListFooterComponent={
          <View style={styles.foot}>
            <View style={[styles.edge, styles.bottom]} />
            {foot}
          </View>
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  content: { gap: 0 },
  hint: { marginBottom: GAP / 2 },
  edge: { minHeight: GAP, paddingHorizontal: GAP + 2, backgroundColor: colors.card },
  top: {
    justifyContent: 'space-between',
    rowGap: 0,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  titled: { minHeight: TARGET },
  title: { flexShrink: 1, paddingVertical: GAP },
  bottom: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  foot: { gap: GAP },
}));
