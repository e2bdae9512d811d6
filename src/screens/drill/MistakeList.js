import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import RichText from '../../components/RichText.js';
import Row from '../../components/Row.js';
import ListenButton from '../../components/ListenButton.js';
import Title from '../../components/Title.js';
import { GAP, themedStyles } from '../../theme.js';
import InLanguage from './InLanguage.js';
import { hungarianOf } from './wording.js';

/** Each missed question with its right answer. The wrong one is not shown again to be remembered. */
export default function MistakeList({ questions }) {
  const styles = useStyles();
  return (
    <Card>
      <Title>To revisit</Title>
      {questions.map((question) => (
        <Row key={question.id} testID="mistake" style={styles.mistake}>
          <View style={styles.words}>
            {question.prompt !== question.answer && (
              <InLanguage language={question.promptLanguage} variant="body">
                {question.prompt}
              </InLanguage>
            )}
            {Boolean(question.gloss) && (
              <AppText variant="small" color="mutedText">
                {question.gloss}
              </AppText>
            )}
            {Boolean(question.detail) && (
              <RichText variant="small" color="mutedText">
                {question.detail}
              </RichText>
            )}
            <InLanguage language={question.choiceLanguage} variant="heading" color="right">
              {question.answer}
            </InLanguage>
          </View>
          <ListenButton isBundled={!question.hasOwnText} text={hungarianOf(question)} />
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  mistake: { paddingTop: GAP, borderTopWidth: 1, borderColor: colors.disabled },
  words: { flex: 1, gap: 2 },
}));
