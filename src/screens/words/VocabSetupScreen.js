import AppText from '../../components/AppText.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import { FEWEST_DRILL_WORDS, sizeOf } from '../../learning/wordLists.js';
import { useStored } from '../../state/useStored.js';
import { countWords } from '../../storage/words.js';
import { counted } from './counted.js';
import SectionMenu from './SectionMenu.js';

export default function VocabSetupScreen({ navigation }) {
  const counts = useStored(['word'], countWords);
  if (!counts) return <Page />;

  function drillCard(section) {
    const size = sizeOf(section, counts);
    const disabled = size < FEWEST_DRILL_WORDS;
    return {
      disabled,
      subtitle: disabled ? `Needs at least ${FEWEST_DRILL_WORDS} words` : counted(size, 'word'),
      onPress: () => navigation.replace('Drill', { kind: 'vocab', sectionId: section?.id ?? null }),
    };
  }

  return (
    <Page>
      <AppText centred>Choose the words to be quizzed on.</AppText>
      <MenuCard title="My words" icon="bookmark" tone="teal" {...drillCard()} />
      <SectionMenu cardFor={drillCard} />
    </Page>
  );
}
