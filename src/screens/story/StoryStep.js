import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import HeaderPlace from '../../components/HeaderPlace.js';
import Heading from '../../components/Heading.js';
import KeptHere from '../../components/KeptHere.js';
import Page from '../../components/Page.js';
import Title from '../../components/Title.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { answersTo } from '../../learning/story/answers/index.js';
import { previewOf } from '../../learning/story/preview.js';
import { isOwn, withRewrite } from '../../learning/story/rewrites.js';
import { STEPS } from '../../learning/story/steps/index.js';
import { GAP } from '../../theme.js';
import OwnAnswer from './OwnAnswer.js';
import Section from './Section.js';

function Preview({ stepId, facts, rewrites }) {
  const answers = answersTo(facts, stepId).map((answer) => withRewrite(answer, rewrites));
  const shown = previewOf(answers);
  const isModel = !answers.some(isOwn);
  return (
    <Card tone="sheet" style={styles.preview}>
      <Title>{isModel ? 'Someone else might say' : 'You will say'}</Title>
      {shown.map(({ answer, more }) => (
        <OwnAnswer key={answer.key} answer={answer} title={answer.title} more={more} />
      ))}
    </Card>
  );
}

/** One step of the form, over the sentences that it makes. */
export default function StoryStep({ stepId, form }) {
  const navigation = useNavigation();
  const [focused, setFocused] = useState(null);
  const at = STEPS.findIndex(({ id }) => id === stepId);
  const [before, step, after] = [STEPS[at - 1], STEPS[at], STEPS[at + 1]];
  const open = ({ id }) => navigation.setParams({ stepId: id });

  useLayoutEffect(() => {
    const headerRight = () => <HeaderPlace index={at} total={STEPS.length} />;
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, at]);

  return (
    <Page
      footer={
        <ButtonRow>
          {before && <Button label="Previous" kind="light" onPress={() => open(before)} />}
          {after ? (
            <Button label="Next" onPress={() => open(after)} />
          ) : (
            <Button label="See my CV" onPress={() => navigation.replace('Cv')} />
          )}
        </ButtonRow>
      }
    >
      <Heading>{step.title}</Heading>
      {step.sections.map((section) => (
        <Section key={section.id} section={section} form={{ ...form, focused, setFocused }} />
      ))}
      <Preview stepId={stepId} facts={form.facts} rewrites={form.rewrites} />
      <VoiceNotice />
      <KeptHere centred />
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 2 * GAP },
});
