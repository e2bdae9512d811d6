import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spokenText } from '../../../components/markedText.js';
import { announce } from '../../../device/screenReader';
import { useSpeech } from '../../../state/SpeechProvider.js';
import { GAP } from '../../../theme.js';
import Cautions from './Cautions.js';
import CellSheet from './CellSheet.js';
import { useRowInSight } from './useRowInSight.js';

/**
 * Cells that speak and explain themselves. Gives the props for the `page` and for each `table`, and
 * `clear`. The `matched` cell starts in sight and marked, and if it `opensExplained`, explained.
 */
export function useCells(paradigm, matched, { opensExplained }) {
  const [{ marked, isExplained }, setChoice] = useState({
    marked: matched,
    isExplained: opensExplained,
  });
  const scrollRef = useRef(null);
  const { speak, isVoiceMissing } = useSpeech();
  const showsSheet = Boolean(marked) && isExplained;
  const hasFooter = showsSheet || paradigm.isByRule || isVoiceMissing;
  const place = useRowInSight(scrollRef, hasFooter);
  const clear = () => setChoice({ marked: null, isExplained: false });

  function select(cell) {
    setChoice({ marked: cell, isExplained: true });
    const [form] = paradigm.formsIn(cell);
    if (form) speak(form.spoken ?? form.text, { isBundled: !paradigm.isOwnText });
    announce(spokenText(paradigm.explain(cell).notes.join(' ')));
  }

  // Only the cell that a search matched moves the page; a tap never does.
  const showMatch = (layout) => marked === matched && place(layout);

  const footer = hasFooter && (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => showMatch({ footer: nativeEvent.layout })}
    >
      <Cautions
        isByRule={paradigm.isByRule}
        isVoiceMissing={isVoiceMissing}
        onAskAboutVoice={() => scrollRef.current.scrollToEnd({ animated: false })}
      />
      {showsSheet && (
        <CellSheet key={JSON.stringify(marked)} {...paradigm.explain(marked)} onClose={clear} />
      )}
    </View>
  );

  return {
    page: { scrollRef, footer },
    table: { paradigm, marked, onSelect: select, onPlace: (row) => showMatch({ row }) },
    clear,
  };
}

const styles = StyleSheet.create({
  footer: { gap: GAP / 2 },
});
