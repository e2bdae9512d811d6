import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { basisOf } from '../../learning/story/rewrites.js';
import { useSave } from '../../state/useStored.js';
import { saveRewrite } from '../../storage/story.js';
import ExampleBadge from './ExampleBadge.js';
import Passage from './Passage.js';
import RewriteDialog from './RewriteDialog.js';

function Stale({ answer }) {
  const save = useSave();
  const keep = () => save(saveRewrite, answer.key, { ...answer.rewrite, basis: basisOf(answer) });
  return (
    <>
      <Row wrap>
        <Badge icon="alert-circle" tone="banner" label="Look at this again" />
      </Row>
      <AppText variant="small">
        {answer.isExample
          ? 'The facts behind it have been taken out of your story.'
          : 'The facts have changed since you wrote it. They now give this:'}
      </AppText>
      {!answer.isExample && <Passage passage={answer.full} variant="body" />}
      <TextLink label="Mine is still right" onPress={keep} />
    </>
  );
}

function Made({ answer: { short, full, isExample, isBundled }, more }) {
  const fuller = more === undefined && full.hu !== short.hu;
  return (
    <>
      <Passage passage={short} isBundled={isBundled} />
      {fuller && (
        <AppText variant="label" color="heading">
          Or, more fully
        </AppText>
      )}
      {(fuller || more) && <Passage passage={more ?? full} variant="body" isBundled={isBundled} />}
      {isExample && <ExampleBadge />}
    </>
  );
}

/**
 * An answer from withRewrite, for a card or a sheet: the learner's wording if there is one, or else
 * the short and the fuller answer. `more` is a passage to show in place of the fuller one, or null.
 */
export default function OwnAnswer({ answer, title = 'Your answer', more }) {
  const [isEditing, setIsEditing] = useState(false);
  const { rewrite } = answer;
  return (
    <View style={styles.answer}>
      <Row style={styles.top}>
        <AppText variant="label" color="heading" style={styles.title}>
          {rewrite ? `${title}, in your words` : title}
        </AppText>
        <TextLink
          label="Edit"
          aria-label={`Edit: ${title}`}
          onPress={() => setIsEditing(true)}
          style={styles.edit}
        />
      </Row>
      {rewrite ? <Passage passage={{ hu: rewrite.text }} /> : <Made answer={answer} more={more} />}
      {rewrite?.isStale && <Stale answer={answer} />}
      {isEditing && <RewriteDialog answer={answer} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 6 },
  top: { marginVertical: -6 },
  title: { flex: 1 },
  edit: { alignItems: 'center' },
});
