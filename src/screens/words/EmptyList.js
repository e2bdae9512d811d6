import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import Message from '../../components/Message.js';

/** The ways to fill the list with this `title`, or with none My words. */
export default function EmptyList({ title }) {
  const navigation = useNavigation();
  return (
    <Message
      icon="bookmark"
      title="Add your first word"
      text="Type in a word of your own, or pick one from the dictionary. Each gets a flashcard."
    >
      <Button
        label="Open the dictionary"
        kind="secondary"
        onPress={() => navigation.navigate('Dictionary')}
      />
      <Button
        label="Import words"
        kind="secondary"
        onPress={() => navigation.navigate('Import', { title })}
      />
    </Message>
  );
}
