import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import Page from '../../components/Page.js';
import Tap from '../../components/Tap.js';
import WordTaps from '../../components/tappable/WordTaps.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { hasOneAnswer } from '../../learning/interview/understanding.js';
import { useInterview } from '../../state/useInterview.js';
import { GAP } from '../../theme.js';
import OwnAnswer from '../story/OwnAnswer.js';
import Cues from './Cues.js';
import SpokenWording from './SpokenWording.js';
import { titleOf, UNDERSTANDING } from './wording.js';

function QuestionCard({ question, isOpen, onToggle }) {
  const { wordings, hu, en, task, cues, answer, isReady, isDue } = question;
  const standing = (isDue && 'Due again') || (isReady && 'Ready');
  return (
    <Card>
      <Tap aria-expanded={isOpen} style={styles.top} onPress={onToggle}>
        <View style={styles.words}>
          {!isOpen && <Hungarian variant="strong">{hu}</Hungarian>}
          <AppText variant={isOpen ? 'strong' : 'small'} color={isOpen ? 'heading' : 'mutedText'}>
            {en}
            {task && ` ${task}.`}
          </AppText>
          {standing && (
            <AppText variant="label" color={isDue ? 'ending' : 'right'}>
              {standing}
            </AppText>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="primary" />
      </Tap>
      {isOpen && (
        <>
          {wordings.map((wording) => (
            <SpokenWording key={wording} question={question} wording={wording} />
          ))}
          <Cues cues={cues} />
          <Card tone="sheet">
            <WordTaps>
              <OwnAnswer answer={answer} />
            </WordTaps>
          </Card>
        </>
      )}
    </Card>
  );
}

/** A topic's questions to read, each opening on its wordings and its answer. */
export default function InterviewTopicScreen({ navigation, route: { params } }) {
  const { topicId } = params;
  const [openKey, setOpenKey] = useState(null);
  const questions = useInterview()?.questions.filter((each) => each.topicId === topicId) ?? [];

  useLayoutEffect(() => {
    navigation.setOptions({ title: titleOf({ topicId }) });
  }, [navigation, topicId]);

  return (
    <Page
      footer={
        <ButtonRow>
          {questions.some(hasOneAnswer) && (
            <Button
              kind="secondary"
              label="Understanding"
              onPress={() => navigation.navigate('Drill', { ...UNDERSTANDING, topicId })}
            />
          )}
          <Button
            label="Rehearse"
            onPress={() => navigation.navigate('Rehearsal', { mode: 'topic', topicId })}
          />
        </ButtonRow>
      }
    >
      {questions.map((question) => (
        <QuestionCard
          key={question.key}
          question={question}
          isOpen={question.key === openKey}
          onToggle={() => setOpenKey(question.key === openKey ? null : question.key)}
        />
      ))}
      <VoiceNotice />
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1, gap: 2 },
});
