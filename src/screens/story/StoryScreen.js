import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import KeptHere from '../../components/KeptHere.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import { checkStory } from '../../learning/story/check.js';
import { storyFrom } from '../../learning/story/paths.js';
import { stepProgress } from '../../learning/story/progress.js';
import { STEPS } from '../../learning/story/steps/index.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useStoryForm } from '../../state/useStory.js';
import { useToday } from '../../state/useToday.js';
import StoryStep from './StoryStep.js';

function progressText({ own, all, toLookAt }) {
  const answered = own > 0 ? `${own} of ${all} answers are your own` : 'Not answered yet';
  return toLookAt > 0 ? `${answered} · ${toLookAt} to look at` : answered;
}

function Erase({ form }) {
  const [isAsking, setIsAsking] = useState(false);
  const notify = useNotify();

  async function erase() {
    setIsAsking(false);
    if (await form.erase()) notify({ message: 'Your story is erased.' });
  }

  return (
    <>
      <Button label="Erase my story" kind="secondary" onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title="Erase your story?"
        message="Every fact, and every answer in your own words, is erased from this device. Backups that you have made keep their copy."
        confirmLabel="Erase"
        onConfirm={erase}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

const Contents = memo(function Contents({ form, navigation }) {
  const hasStory = Object.keys({ ...form.values, ...form.rewrites }).length > 0;
  return (
    <Page>
      <Card>
        <AppText>
          Give your facts in English, and get them back in Hungarian. Every question is optional,
          and all is saved as you type.
        </AppText>
        <KeptHere color="mutedText" />
      </Card>
      {STEPS.map((step) => (
        <MenuCard
          key={step.id}
          title={step.title}
          subtitle={progressText(stepProgress(step, form))}
          onPress={() => navigation.push('Story', { stepId: step.id })}
        />
      ))}
      {hasStory && <Erase form={form} />}
    </Page>
  );
});

/** Under an open step, the contents would otherwise be worked out again for every letter typed. */
function useHeldWhileCovered(value) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}

export default function StoryScreen({ navigation, route }) {
  const stepId = route.params?.stepId;
  const stored = useHeldWhileCovered(useStoryForm());
  const today = useToday();
  const form = useMemo(
    () => stored && { ...stored, ...checkStory(storyFrom(stored.values), today) },
    [stored, today],
  );
  if (!form) return <Page />;
  if (stepId) return <StoryStep key={stepId} stepId={stepId} form={form} />;
  return <Contents form={form} navigation={navigation} />;
}
