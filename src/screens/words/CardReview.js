import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Page from '../../components/Page.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import Flashcard from './Flashcard.js';
import RatingButtons, { RATING_HEIGHT } from './RatingButtons.js';
import SwipeToRate from './SwipeToRate.js';

/** The card in turn, under the children. It can be rated once it has been turned over. */
export default function CardReview({ card, word, onRate, children }) {
  const [flipped, setFlipped] = useState(null);
  const [room, setRoom] = useState(0);
  const [height, setHeight] = useState(0);
  // A card rated Again can follow itself, and must then start unflipped too.
  const showing = `${card.wordId} ${card.updatedAt}`;
  const isFlipped = flipped === showing;
  const overflows = height > room + 1;
  const flip = () => setFlipped(showing);

  return (
    <Page
      scroll={false}
      footer={
        isFlipped ? (
          <RatingButtons card={card} onRate={onRate} />
        ) : (
          <Button label="Show answer" onPress={flip} style={styles.show} />
        )
      }
    >
      <ScrollView
        scrollEnabled={overflows}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_, contentHeight) => setHeight(contentHeight)}
        contentContainerStyle={[column, styles.content]}
      >
        {children}
        <SwipeToRate key={showing} enabled={isFlipped} sidewaysOnly={overflows} onRate={onRate}>
          <Flashcard word={word} isFlipped={isFlipped} onFlip={flip} />
        </SwipeToRate>
        <VoiceNotice />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  show: { minHeight: RATING_HEIGHT },
});
