import Page from '../../components/Page.js';
import { useStored } from '../../state/useStored.js';
import { getRecord } from '../../storage/records.js';
import NotFoundScreen from '../navigation/NotFoundScreen.js';
import WordFormScreen from './WordFormScreen.js';

async function readOwnWord(tx, id) {
  const word = await getRecord(tx, 'word', id);
  return word && !word.deleted ? word : null;
}

function SavedWordForm(props) {
  // Read once, so that a change from elsewhere never replaces what is being typed.
  const word = useStored([], readOwnWord, props.route.params.wordId);
  if (word === undefined) return <Page />;
  if (!word) return <NotFoundScreen />;
  return <WordFormScreen {...props} saved={word} />;
}

/** The form for the own word that `wordId` names, or with none for a new word. */
export default function WordFormGate(props) {
  return props.route.params.wordId ? <SavedWordForm {...props} /> : <WordFormScreen {...props} />;
}
