import { Fragment, useState } from 'react';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Figure from '../../components/Figure.js';
import Heading from '../../components/Heading.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { sizeOf } from '../../learning/wordLists.js';
import { useDueCount } from '../../state/useFlashcards.js';
import { useSections } from '../../state/useSections.js';
import { useStored } from '../../state/useStored.js';
import { countWords } from '../../storage/words.js';
import { counted } from './counted.js';
import VocabDrillDialog from './VocabDrillDialog.js';

const GROUPS = { everyday: 'Everyday words', exam: 'For the exam' };

export default function WordsScreen({ navigation }) {
  const sections = useSections();
  const due = useDueCount();
  const counts = useStored(['word'], countWords);
  const [isChoosingDrill, setIsChoosingDrill] = useState(false);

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
          <Button kind="light" label="Vocabulary drill" onPress={() => setIsChoosingDrill(true)} />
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
        subtitle="Words that you offered to everyone"
        icon="paper-plane"
        tone="teal"
        onPress={() => navigation.navigate('Proposals')}
      />
      {Object.entries(GROUPS).map(([group, heading]) => (
        <Fragment key={group}>
          <Heading>{heading}</Heading>
          {sections
            .filter((section) => section.group === group)
            .map((section) => (
              <MenuCard key={section.id} title={section.title} {...listCard(section)} />
            ))}
        </Fragment>
      ))}
      <VocabDrillDialog visible={isChoosingDrill} onClose={() => setIsChoosingDrill(false)} />
    </Page>
  );
}
