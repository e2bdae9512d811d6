import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Page from '../../components/Page.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { faceOf, frontOf } from '../../learning/cardFaces.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { useSettings } from '../../state/useSettings.js';
import CardLinks from './CardLinks.js';
import Flashcard from './Flashcard.js';
import RatingButtons, { RATING_HEIGHT } from './RatingButtons.js';
import SwipeToRate from './SwipeToRate.js';

/** The card in turn, under the children. It can be rated once it has been turned over. */
export default function CardReview({ review, children }) {
  const { card, words, rate: onRate } = review;
  const [{ cardFront }] = useSettings();
  const { canSpeak, isVoiceMissing } = useSpeech();
  const face = useMemo(() => faceOf(words), [words]);
  const front = frontOf(cardFront, card, canSpeak && !isVoiceMissing);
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
          <Flashcard face={face} front={front} isFlipped={isFlipped} onFlip={flip}>
            <CardLinks face={face} />
          </Flashcard>
        </SwipeToRate>
        {/* On the back it would make a small screen scroll, which takes the swipes up and down. */}
        {!isFlipped && <VoiceNotice />}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  show: { minHeight: RATING_HEIGHT },
});
