import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Choices from '../../components/Choices.js';
import Heading from '../../components/Heading.js';
import { IN_HUNGARIAN } from '../../components/Hungarian.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { LEVELS } from '../../learning/dictionary/subsets.js';
import { recentWords } from '../../learning/search/recent.js';
import { useNewWords } from '../../state/useNewWords.js';
import { usePreference } from '../../state/usePreference.js';
import { GAP } from '../../theme.js';
import MatchList from '../reference/lookup/MatchList.js';

const RECENT_SHOWN = 4;

/** The dictionary with nothing typed: the last lookups, and a level's words that are not yet kept. */
export default function WordsToLearn({ onOpen }) {
  const navigation = useNavigation();
  const [recent] = usePreference('recentLookups');
  const [level, setLevel] = usePreference('wordLevel');
  const { matches, showMore } = useNewWords(level);

  const header = (
    <>
      {recent.length > 0 && (
        <Row wrap style={styles.recent}>
          <AppText variant="label" color="heading">
            Recent
          </AppText>
          {recentWords(recent.slice(0, RECENT_SHOWN)).map((params) => (
            <TextLink
              key={params.wordId}
              {...IN_HUNGARIAN}
              label={params.text}
              onPress={() => navigation.navigate('Word', params)}
            />
          ))}
        </Row>
      )}
      <Heading>New words to learn</Heading>
      <Choices
        label="Level"
        options={LEVELS.map((value) => ({ value, label: value }))}
        value={level}
        onChange={setLevel}
      />
      <AppText variant="small" centred>
        {matches?.length === 0
          ? 'Every word of this level is in My words.'
          : 'Tap + to keep a word as a flashcard. The commonest come first, and the levels are our own estimate.'}
      </AppText>
    </>
  );

  return (
    <MatchList
      canAdd
      matches={matches ?? []}
      onOpen={onOpen}
      header={header}
      onEndReached={showMore}
    />
  );
}

const styles = StyleSheet.create({
  recent: { columnGap: 1.5 * GAP, rowGap: 0, marginVertical: -GAP / 2 },
});
