import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Dialog from '../../components/Dialog.js';
import DoubleTapShield from '../../components/DoubleTapShield.js';
import Hungarian, { IN_HUNGARIAN } from '../../components/Hungarian.js';
import TextField from '../../components/TextField.js';
import TextLink from '../../components/TextLink.js';
import { tidy } from '../../grammar/text.js';
import { LONGEST_REWRITE } from '../../learning/story/paths.js';
import { basisOf } from '../../learning/story/rewrites.js';
import { unknownWords } from '../../learning/story/unknownWords.js';
import { useSave } from '../../state/useStored.js';
import { removeRewrite, saveRewrite } from '../../storage/story.js';

function Spelling({ text, given }) {
  const typed = useDeferredValue(text);
  const unknown = useMemo(() => unknownWords(typed, given), [typed, given]);
  return (
    <>
      {unknown.length > 0 && (
        <AppText variant="small" color="wrong">
          Not known to us: <Hungarian style={styles.bold}>{unknown.join(', ')}</Hungarian>. Check
          the spelling, unless it is a name.
        </AppText>
      )}
      <AppText variant="small" color="mutedText">
        We point out words that we do not know. We cannot judge the rest: endings that do not agree,
        word order or meaning.
      </AppText>
    </>
  );
}

/** Puts an answer into the learner's own words. Typed text is not dropped without a question. */
export default function RewriteDialog({ answer, onClose }) {
  const save = useSave();
  const initial = answer.rewrite?.text ?? answer.full.hu;
  const [text, setText] = useState(initial);
  const [failure, setFailure] = useState();
  const [isLeaving, setIsLeaving] = useState(false);
  const wording = tidy(text);
  const excess = wording.length - LONGEST_REWRITE;

  async function write(...change) {
    const { ok, message } = await save(...change);
    if (ok) onClose();
    else setFailure(message);
  }

  const remove = () => write(removeRewrite, answer.key);

  function keep() {
    // Left as it was made, it goes on following the facts.
    if (wording === '' || (wording === answer.full.hu && !answer.isExample)) return remove();
    return write(saveRewrite, answer.key, { text: wording, basis: basisOf(answer) });
  }

  const cancel = () => (text === initial ? onClose() : setIsLeaving(!isLeaving));

  return (
    <Dialog visible title="In your own words" onCancel={cancel}>
      <TextField
        {...IN_HUNGARIAN}
        label="Your answer, in Hungarian"
        value={text}
        onChangeText={setText}
        error={
          excess > 0 ? `Use up to ${LONGEST_REWRITE} characters: ${excess} too many.` : failure
        }
        autoCapitalize="sentences"
        multiline
        rows={5}
        accents
      />
      {excess <= 0 && <Spelling text={wording} given={answer.full.hu} />}
      {isLeaving && (
        <AppText role="alert" variant="strong" centred>
          Save what you have typed?
        </AppText>
      )}
      <ButtonRow>
        <Button
          label={isLeaving ? 'Discard' : 'Cancel'}
          kind="secondary"
          onPress={isLeaving ? onClose : cancel}
        />
        <Button label="Save" disabled={excess > 0} onPress={keep} />
      </ButtonRow>
      {answer.rewrite && <TextLink label="Go back to the app's wording" onPress={remove} />}
      {isLeaving && <DoubleTapShield />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: 'bold' },
});
