import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Figure from '../../components/Figure.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { sizeOf } from '../../learning/wordLists.js';
import { useDueCount } from '../../state/useFlashcards.js';
import { useStored } from '../../state/useStored.js';
import { countWords } from '../../storage/words.js';
import { counted } from './counted.js';
import SectionMenu from './SectionMenu.js';

export default function WordsScreen({ navigation }) {
  const due = useDueCount();
  const counts = useStored(['word'], countWords);

  const listCard = (section) => ({
    subtitle: counts ? counted(sizeOf(section, counts), 'word') : '…',
    onPress: () => navigation.navigate('WordList', { sectionId: section?.id ?? null }),
  });

  return (
    <Page>
      <Card tone="rust">
        <Row wrap>
          <Figure icon="albums" value={due ?? '–'} label="Due today" />
          <Figure icon="bookmark" value={counts?.total ?? '–'} label="Own words" />
        </Row>
        <ButtonRow>
          <Button
            kind="light"
            label="Flashcards"
            onPress={() => navigation.navigate('Flashcards')}
          />
          <Button
            kind="light"
            label="Vocabulary drill"
            onPress={() => navigation.navigate('VocabSetup')}
          />
        </ButtonRow>
      </Card>
      <MenuCard title="My words" icon="bookmark" tone="teal" {...listCard()} />
      <MenuCard
        title="Dictionary"
        subtitle="Look up Hungarian or English"
        icon="search"
        tone="teal"
        onPress={() => navigation.navigate('Dictionary')}
      />
      <MenuCard
        title="My proposals"
        subtitle="Words offered to everyone"
        icon="paper-plane"
        tone="teal"
        onPress={() => navigation.navigate('Proposals')}
      />
      <SectionMenu cardFor={listCard} />
    </Page>
  );
}
