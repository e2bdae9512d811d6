import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import TextField from '../../components/TextField.js';
import TextLink from '../../components/TextLink.js';
import { LONGEST_ANSWER } from '../../learning/kinds/typedText.js';
import GivenAnswer from './GivenAnswer.js';
import MarkedLetters from './MarkedLetters.js';
import { PROMPT_ID } from './PromptCard.js';
import { hasLettersToMark, rightAnswer } from './wording.js';

/** With the keyboard up the page `isCramped`, and Check moves into the field. */
export default function TypedAnswer({ question, answer, draft, isCramped, onRespond }) {
  if (answer) {
    const { correct, response } = answer;
    if (response === '') return null;
    return (
      <GivenAnswer correct={correct}>
        {hasLettersToMark(answer) ? (
          <MarkedLetters text={response} against={rightAnswer(answer)} />
        ) : (
          response
        )}
      </GivenAnswer>
    );
  }

  const { digitsLike, heard } = question;
  const keys = digitsLike
    ? { inputMode: 'decimal', placeholder: `Like ${digitsLike}` }
    : { accents: true };
  return (
    <View>
      <TextField
        {...keys}
        takesFocus
        label="Your answer"
        aria-describedby={heard ? undefined : PROMPT_ID}
        isCompact={isCramped}
        action={
          isCramped && (
            <IconButton
              icon="checkmark-circle"
              label="Check"
              disabled={!draft.isReady}
              onPress={draft.check}
            />
          )
        }
        value={draft.value}
        maxLength={LONGEST_ANSWER}
        spellCheck={false}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={draft.change}
        onSubmitEditing={draft.check}
      />
      <TextLink label="I don’t know" style={styles.link} onPress={() => onRespond('')} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center' },
});
