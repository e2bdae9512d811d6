import { useState } from 'react';
import { Dimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Heading from '../../components/Heading.js';
import Icon from '../../components/Icon.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Tap from '../../components/Tap.js';
import { fieldBox, GAP, themedStyles } from '../../theme.js';
import FirstQuestion from '../home/FirstQuestion.js';
import HomeBanner from '../home/HomeBanner.js';
import SafetyHint from '../home/SafetyHint.js';
import { SEARCH_EXAMPLES } from './lookup/examples.js';

// In a lower window the first question's answers would be out of sight under the tools.
const TALL_WINDOW = 740;

const TOOLS = [
  ['Verb lookup', 'VerbLookup'],
  ['Reader', 'Reader'],
  ['Numbers and dates', 'Numbers'],
];

const TOPICS = [
  ['Sounds and harmony', '*házban* · *kertben* · *tükörhöz*', 'musical-notes', 'sound'],
  ['Verbs', 'definite or not, tenses, commands', 'git-branch', 'verb'],
  ['Cases', '*-ban*, *-ra*, *-hoz* and 15 more', 'location', 'case'],
  ['Nouns and adjectives', '*házak*, *nagyobb*, *szépen*', 'grid', 'declension'],
  ['Verbal prefixes', '*meg-*, *el-*, *ki-*, *be-*', 'arrow-redo', 'prefix'],
  ['Possessives and pronouns', '*anyám*, *enyém*, *nálam*', 'people', 'possessive'],
  ['Numbers and time', '*három*, *fél három*, *harmadikán*', 'time', 'number'],
  ['Sentences', 'questions, word order, clauses', 'chatbubbles', 'sentence'],
];

export default function ReferenceScreen({ navigation }) {
  const styles = useStyles();
  // Read once, or the keyboard would move the question away in mid-answer.
  const [isTall] = useState(() => Dimensions.get('window').height >= TALL_WINDOW);
  return (
    <Page>
      <HomeBanner />
      {!isTall && <FirstQuestion />}
      <Heading>Look up any word</Heading>
      <Tap
        aria-label="Look up any word"
        onPress={() => navigation.navigate('Dictionary', { isTyping: true })}
        style={styles.search}
      >
        <Icon name="search" size={20} />
        <AppText color="mutedText" style={styles.examples}>
          {SEARCH_EXAMPLES}
        </AppText>
      </Tap>
      <ButtonRow>
        {TOOLS.map(([label, route]) => (
          <Button
            key={label}
            kind="secondary"
            label={label}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ButtonRow>
      {isTall && <FirstQuestion />}
      <SafetyHint />
      <Heading>Grammar</Heading>
      {TOPICS.map(([title, subtitle, icon, kind]) => (
        <MenuCard
          key={title}
          title={title}
          subtitle={subtitle}
          icon={icon}
          onPress={() => navigation.navigate('TopicList', { kind })}
        />
      ))}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  search: { ...fieldBox(colors), flexDirection: 'row', alignItems: 'center', gap: GAP },
  examples: { flex: 1 },
}));
