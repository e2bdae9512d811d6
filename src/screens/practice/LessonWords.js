import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { counted } from '../../components/counted.js';
import ExampleList from '../../components/ExampleList.js';
import Title from '../../components/Title.js';
import { useLessonWords } from '../../state/useLessonWords.js';

export default function LessonWords({ lesson }) {
  const { words, missing, add } = useLessonWords(lesson);
  const isKept = missing === 0;
  return (
    <>
      <Title>New words</Title>
      <Button
        kind="secondary"
        icon={isKept ? 'checkmark' : 'albums'}
        label={
          isKept ? 'In your flashcards' : `Add ${counted(missing ?? words.length, 'flashcard')}`
        }
        disabled={isKept}
        onPress={add}
      />
      {isKept && (
        <AppText variant="small" color="mutedText" centred>
          They come up in Today and in Flashcards, a few new ones each day.
        </AppText>
      )}
      <ExampleList examples={words.map(({ hu, en }) => [hu, en])} />
    </>
  );
}
