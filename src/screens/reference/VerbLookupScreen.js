import AppText from '../../components/AppText.js';
import Heading from '../../components/Heading.js';
import { recentVerbs } from '../../learning/search/recent.js';
import { usePreference } from '../../state/usePreference.js';
import { useIsKeyboardUp } from '../drill/useIsKeyboardUp.js';
import LookupPage from './lookup/LookupPage.js';
import MatchList from './lookup/MatchList.js';

function RecentVerbs({ onOpen }) {
  const [recent] = usePreference('recentLookups');
  const matches = recentVerbs(recent);
  const header =
    matches.length > 0 ? (
      <Heading>Recent</Heading>
    ) : (
      <AppText centred>Type a verb in Hungarian or English.</AppText>
    );
  return <MatchList matches={matches} onOpen={onOpen} header={header} />;
}

export default function VerbLookupScreen() {
  return (
    <LookupPage
      verbs="first"
      Idle={RecentVerbs}
      accents
      isCompact={useIsKeyboardUp()}
      autoFocus
      label="Verb"
      placeholder="olvas, ettem, írd meg, to read"
    />
  );
}
