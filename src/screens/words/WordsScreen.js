import { useState } from 'react';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import Total from '../../components/Total.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { useDueCount, useStudies } from '../../state/useFlashcards.js';
import { useListSizes } from '../../state/useListSizes.js';
import { useSections } from '../../state/useSections.js';
import AsideCards from './AsideCards.js';
import ListNameDialog from './ListNameDialog.js';
import SectionMenu from './SectionMenu.js';
import { studyText } from './studyWording.js';

export default function WordsScreen({ navigation }) {
  const due = useDueCount();
  const sizes = useListSizes(useSections());
  const studies = useStudies();
  const [isNaming, setIsNaming] = useState(false);
  const open = (sectionId) => navigation.navigate('WordList', { sectionId });

  function listCard(sectionId) {
    const size = sizes ? counted(sizes.get(sectionId) ?? 0, 'word') : '…';
    const study = studies?.get(sectionId);
    return {
      subtitle: study ? `${size} · ${studyText(study)}` : size,
      ...(study?.active > 0 && { icon: 'albums' }),
      onPress: () => open(sectionId),
    };
  }

  function closeNaming(listId) {
    setIsNaming(false);
    if (listId) open(listId);
  }

  return (
    <Page>
      <Card tone="banner">
        <Row wrap>
          <Total icon="albums" value={due ?? '–'} label="Due today" />
          <Total icon="bookmark" value={sizes?.get(null) ?? '–'} label="Own words" />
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
      <MenuCard title="My words" icon="bookmark" tone="feature" {...listCard(null)} />
      <MenuCard
        title="Dictionary"
        subtitle="Look up Hungarian or English"
        icon="search"
        tone="feature"
        onPress={() => navigation.navigate('Dictionary')}
      />
      <MenuCard
        title="My proposals"
        subtitle="Words offered to everyone"
        icon="paper-plane"
        tone="feature"
        onPress={() => navigation.navigate('Proposals')}
      />
      <AsideCards />
      <ButtonRow>
        <Button label="New list" icon="add" kind="secondary" onPress={() => setIsNaming(true)} />
        <Button
          label="Import"
          icon="download"
          kind="secondary"
          onPress={() => navigation.navigate('Import')}
        />
      </ButtonRow>
      <SectionMenu cardFor={listCard} />
      {isNaming && <ListNameDialog onClose={closeNaming} />}
    </Page>
  );
}
