import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { grouped } from '../../components/counted.js';
import Dialog from '../../components/Dialog.js';
import IconButton from '../../components/IconButton.js';
import Page from '../../components/Page.js';
import TextLink from '../../components/TextLink.js';
import { useReview } from '../../state/useFlashcards.js';
import { TARGET } from '../../theme.js';
import CardReview from './CardReview.js';
import CardSettings from './CardSettings.js';
import SittingEnd from './SittingEnd.js';

/** Reviews all that is due, or one `sectionId`, or a batch of the first `limit` cards. */
export default function FlashcardsScreen({ route }) {
  const { sectionId, limit } = route.params ?? {};
  const review = useReview({ sectionId, limit });
  const [isChoosing, setIsChoosing] = useState(false);
  const done = review.ratings.length;
  if (review.isLoading) return <Page />;

  const strip = (
    <Card tone="header" style={styles.strip}>
      <AppText variant="strong" color="onFill" style={styles.tally}>
        {grouped(review.left ?? 0)} left · {done} rated
      </AppText>
      {done > 0 && (
        <TextLink label="Undo" aria-label="Undo last rating" color="onFill" onPress={review.undo} />
      )}
      <IconButton
        icon="options"
        label="Card options"
        color="onFill"
        onPress={() => setIsChoosing(true)}
      />
    </Card>
  );

  return (
    <>
      {review.card ? (
        <CardReview review={review}>{strip}</CardReview>
      ) : (
        <Page>
          {done > 0 && strip}
          <SittingEnd review={review} isBatch={Boolean(limit)} />
        </Page>
      )}
      <Dialog
        hasCross
        visible={isChoosing}
        title="Card options"
        onCancel={() => setIsChoosing(false)}
      >
        <CardSettings style={styles.flat} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 0,
  },
  flat: { padding: 0, boxShadow: 'none' },
  tally: { flex: 1 },
});
