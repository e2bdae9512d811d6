import { StyleSheet, Text, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Celebration from '../../components/artwork/Celebration.js';
import Card from '../../components/Card.js';
import Reaction from '../../components/Reaction.js';
import { useColors } from '../../theme.js';
import InLanguage from './InLanguage.js';
import MarkedLetters from './MarkedLetters.js';
import { aroundAnswer, hasLettersToMark, rightAnswer, verdictOf } from './wording.js';

/** The verdict and the right answer, which no mode changes, and what the modes add to them. */
export default function FeedbackSheet({ answer, presentation, style, onLayout, children }) {
  const colors = useColors();
  const { question, correct } = answer;
  const verdict = correct ? 'right' : 'wrong';
  const { before, after } = aroundAnswer(answer);
  return (
    <View testID="feedback" onLayout={onLayout}>
      <Card tone="sheet" style={[styles.sheet, style]}>
        <Reaction presentation={presentation}>
          <AppText testID="verdict">
            <Text style={[styles.bold, { color: colors[verdict] }]}>{verdictOf(answer)}</Text>
            {before}
            <InLanguage language={question.choiceLanguage} style={styles.bold}>
              {hasLettersToMark(answer) ? (
                <MarkedLetters text={rightAnswer(answer)} against={answer.response} />
              ) : (
                rightAnswer(answer)
              )}
            </InLanguage>
            {after}
          </AppText>
        </Reaction>
        {children}
      </Card>
      <Celebration presentation={presentation} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 6 },
  bold: { fontWeight: 'bold' },
});
