import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { counted, grouped } from '../../components/counted.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import TextLink from '../../components/TextLink.js';
import { daysBetween } from '../../learning/calendar.js';
import { useReview } from '../../state/useFlashcards.js';
import { useToday } from '../../state/useToday.js';
import { TARGET } from '../../theme.js';
import CardReview from './CardReview.js';

function whatIsNext(today, nextDueDate) {
  if (!nextDueDate) return 'Add a word, or open a section and choose Study this section.';
  const days = daysBetween(today, nextDueDate);
  return `Your next card is due ${days === 1 ? 'tomorrow' : `in ${counted(days, 'day')}`}.`;
}

export default function FlashcardsScreen({ navigation, route }) {
  const today = useToday();
  const { isLoading, card, word, left, nextDueDate, done, rate, undo, reviewAhead } = useReview(
    route.params?.firstCards,
  );
  if (isLoading) return <Page />;

  const strip = (
    <Card tone="header" style={styles.strip}>
      <AppText variant="strong" color="onFill" style={styles.tally}>
        {grouped(left ?? 0)} left · {done} rated
      </AppText>
      {done > 0 && (
        <TextLink label="Undo" aria-label="Undo last rating" color="onFill" onPress={undo} />
      )}
    </Card>
  );

  if (card) {
    return (
      <CardReview card={card} word={word} onRate={rate}>
        {strip}
      </CardReview>
    );
  }

  return (
    <Page>
      {done > 0 && strip}
      <Message icon="checkmark-done" title="Nothing due" text={whatIsNext(today, nextDueDate)}>
        {nextDueDate && <Button label="Review ahead" onPress={reviewAhead} />}
        <Button
          label="Find new words"
          kind="secondary"
          onPress={() => navigation.navigate('Dictionary')}
        />
      </Message>
    </Page>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  tally: { flex: 1 },
});
