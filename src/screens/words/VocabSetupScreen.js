import AppText from '../../components/AppText.js';
import { counted } from '../../components/counted.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import { FEWEST_DRILL_WORDS } from '../../learning/wordLists.js';
import { useListSizes } from '../../state/useListSizes.js';
import { usePreference } from '../../state/usePreference.js';
import { useSections } from '../../state/useSections.js';
import { useStored } from '../../state/useStored.js';
import { readVulgarWords } from '../../state/vulgarWords.js';
import WayCard from '../drill/WayCard.js';
import SectionMenu from './SectionMenu.js';

export default function VocabSetupScreen({ navigation }) {
  const sizes = useListSizes(useSections());
  const [way, setWay] = usePreference('vocabWay');
  const vulgar = useStored(['word'], readVulgarWords);
  if (!sizes || !vulgar) return <Page />;

  function drillCard(sectionId) {
    const undrilled = vulgar.filter((word) => sectionId === null || word.sectionId === sectionId);
    const size = (sizes.get(sectionId) ?? 0) - undrilled.length;
    const disabled = size < FEWEST_DRILL_WORDS;
    return {
      disabled,
      subtitle: disabled ? `Needs at least ${FEWEST_DRILL_WORDS} words` : counted(size, 'word'),
      onPress: () => navigation.replace('Drill', { kind: 'vocab', sectionId, way }),
    };
  }

  return (
    <Page>
      <WayCard value={way} onChange={setWay} />
      <AppText centred>Choose the words to be quizzed on.</AppText>
      <MenuCard title="My words" icon="bookmark" tone="feature" {...drillCard(null)} />
      <SectionMenu cardFor={drillCard} />
    </Page>
  );
}
