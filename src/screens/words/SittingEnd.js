import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import Message from '../../components/Message.js';
import Reaction from '../../components/Reaction.js';
import { daysBetween } from '../../learning/calendar.js';
import { MORE_AT_A_TIME } from '../../state/useFlashcards.js';
import { usePresentation } from '../../state/usePresentation.js';
import { useToday } from '../../state/useToday.js';
import TodayButton from '../practice/TodayButton.js';

function whatIsNext(today, { nextDueDate, waiting }) {
  if (waiting > 0) {
    return `You have started today’s new cards. Waiting for the days ahead: ${counted(waiting, 'card')}.`;
  }
  if (!nextDueDate) return 'Add a word, or open a section and choose Study this section.';
  const days = daysBetween(today, nextDueDate);
  return `Your next card is due ${days === 1 ? 'tomorrow' : `in ${counted(days, 'day')}`}.`;
}

/** What a review shows once it has no card left. A batch is a part of Today, and only leads on. */
export default function SittingEnd({ review, isBatch }) {
  const navigation = useNavigation();
  const today = useToday();
  const { ratings, waiting, nextDueDate } = review;
  const presentation = usePresentation(ratings.length > 0 ? [{ type: 'cardsDone', ratings }] : []);
  return (
    <>
      {presentation?.voice && (
        <Card tone="sheet">
          <Reaction presentation={presentation} />
        </Card>
      )}
      {isBatch ? (
        <Message icon="checkmark-done" title="Cards done">
          <TodayButton />
        </Message>
      ) : (
        <Message icon="checkmark-done" title="Nothing due" text={whatIsNext(today, review)}>
          {nextDueDate && <Button label="Review ahead" onPress={review.reviewAhead} />}
          {waiting > 0 ? (
            <Button
              label={`Start ${Math.min(waiting, MORE_AT_A_TIME)} more`}
              kind="secondary"
              onPress={review.startMore}
            />
          ) : (
            <Button
              label="Find new words"
              kind="secondary"
              onPress={() => navigation.navigate('Dictionary')}
            />
          )}
        </Message>
      )}
    </>
  );
}
