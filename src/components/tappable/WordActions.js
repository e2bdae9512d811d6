import { useNavigation } from '@react-navigation/native';
import { announce } from '../../device/screenReader';
import { cardOf, hasCard } from '../../learning/reader/cards.js';
import { wordParams } from '../../learning/search/wordIds.js';
import { useCardIndex } from '../../state/useCardIndex.js';
import { useSave } from '../../state/useStored.js';
import { saveWord } from '../../storage/words.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';

function pageOf({ id, lemma, entry, reading, words }) {
  if (reading) return { ...wordParams(reading), wordId: id };
  if (entry) return { text: lemma, wordId: id };
  return words ? { text: lemma } : null;
}

/** Makes a card of a look-up with its sentence, or opens its page. `onAdd` and `onLeave` come first. */
export default function WordActions({ lookUp, sentence, onAdd, onLeave }) {
  const navigation = useNavigation();
  const cards = useCardIndex();
  const save = useSave();
  const [card, page] = [cardOf(lookUp, sentence), pageOf(lookUp)];
  if (!card && !page) return null;
  const isKept = cards && hasCard(cards, lookUp);

  async function add() {
    onAdd();
    if ((await save(saveWord, card)).ok) announce(`Added ${card.hu} to My words`);
  }

  function open() {
    onLeave?.();
    navigation.push('Word', page);
  }

  return (
    <ButtonRow>
      {card && (
        <Button
          label={isKept ? 'Has a card' : 'Add card'}
          icon={isKept ? 'checkmark' : undefined}
          disabled={!cards || isKept}
          onPress={add}
        />
      )}
      {page && <Button label="Open word" kind="secondary" onPress={open} />}
    </ButtonRow>
  );
}
