import { useMemo } from 'react';
import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import ReadingParts from '../../components/ReadingParts.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { verbOf } from '../../learning/search/matches.js';
import { wordPage } from '../../learning/search/wordPage.js';
import { tablesOf } from '../../learning/wordTables/index.js';
import NotFoundScreen from '../navigation/NotFoundScreen.js';
import VerbPage from './conjugation/VerbPage.js';
import EntryCard from './word/EntryCard.js';
import NominalPage from './word/NominalPage.js';
import OtherWords from './word/OtherWords.js';

export default function WordScreen({ route }) {
  const page = useMemo(() => wordPage(route.params), [route.params]);
  const tables = useMemo(() => page && tablesOf(page.match), [page]);
  if (!page) return <NotFoundScreen />;

  const { match, parts, cell, others } = page;
  const verb = verbOf(match);
  const above = (
    <>
      {parts && (
        <Card tone="sheet">
          <ReadingParts parts={parts} reading={match.readings[0]} />
        </Card>
      )}
      <EntryCard match={match} />
    </>
  );
  const below = <OtherWords matches={others} isPhrase={match.lemma.includes(' ')} />;

  if (verb) return <VerbPage verb={verb} matched={cell} above={above} below={below} />;
  if (tables) return <NominalPage {...tables} matched={cell} above={above} below={below} />;
  return (
    <Page>
      {above}
      {below}
      <VoiceNotice />
    </Page>
  );
}
