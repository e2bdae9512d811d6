import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColumnWidth } from '../../components/layout.js';
import { GAP } from '../../theme.js';
import { choiceLayout } from './choiceLayout.js';
import ChoiceTile from './ChoiceTile.js';

export default function ChoiceGrid({ question, answer, onRespond }) {
  const { choices, correctIndex, promptLanguage, choiceLanguage, heard, isByEar } = question;
  // Words that sound alike can be compared, but only once the question is answered.
  const isVoiced = heard ? Boolean(isByEar && answer) : promptLanguage === 'en';
  const hasSpeakers = isVoiced && choiceLanguage === 'hu';
  const { fontScale } = useWindowDimensions();
  const layout = choiceLayout(choices, { width: useColumnWidth(), fontScale, hasSpeakers });

  function verdictOn(index) {
    if (!answer) return null;
    if (index === correctIndex) return 'right';
    return index === answer.response ? 'wrong' : null;
  }

  return (
    <View style={styles.grid}>
      {choices.map((text, index) => (
        <ChoiceTile
          key={index}
          {...layout}
          text={text}
          language={choiceLanguage}
          hasSpeaker={hasSpeakers}
          isBundled={!question.hasOwnText}
          verdict={verdictOn(index)}
          disabled={Boolean(answer)}
          onPress={() => onRespond(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
