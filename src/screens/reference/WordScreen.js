import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import ReadingParts from '../../components/ReadingParts.js';
import { rankedReadings } from '../../learning/readings/index.js';
import { wordIdOf } from '../../learning/search/wordIds.js';
import NotFoundScreen from '../navigation/NotFoundScreen.js';

export default function WordScreen({ route }) {
  const { text, wordId } = route.params;
  const readings = rankedReadings(text);
  const reading = readings.find((each) => wordIdOf(each) === wordId) ?? readings[0];
  if (!reading) return <NotFoundScreen />;
  return (
    <Page>
      <Card tone="sheet">
        <ReadingParts parts={reading.parts} />
        <AppText centred>{reading.meaning}</AppText>
      </Card>
    </Page>
  );
}
