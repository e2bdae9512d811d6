import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import ListenButton from '../../components/ListenButton.js';
import Row from '../../components/Row.js';
import TappableText from '../../components/tappable/TappableText.js';
import { spellOut } from '../../grammar/numbers/index.js';
import { gistOf, givesAway, translationOf } from '../../learning/interview/questions.js';
import { useToday } from '../../state/useToday.js';

/** One wording of a question with its speaker, over its English if it `hasEnglish`. */
export default function SpokenWording({ question, wording, hasEnglish }) {
  const isOwn = givesAway(question, useToday());
  return (
    <Row>
      <View style={styles.words}>
        <TappableText variant="strong" en={translationOf(wording, question)} isOwn={isOwn}>
          {wording}
        </TappableText>
        {hasEnglish && (
          <AppText variant="small" color="mutedText">
            {gistOf(wording, question)}
          </AppText>
        )}
      </View>
      <ListenButton text={spellOut(wording)} isBundled={!isOwn} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
