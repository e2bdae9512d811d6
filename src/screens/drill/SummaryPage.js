import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Finale from '../../components/artwork/Finale.js';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import Reaction from '../../components/Reaction.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { PASS_MARK } from '../../learning/scoring.js';
import { usePresentation } from '../../state/usePresentation.js';
import TodayButton from '../practice/TodayButton.js';
import CourseButton from './CourseButton.js';
import GameButton from './GameButton.js';
import MistakeList from './MistakeList.js';
import ResultSheet from './ResultSheet.js';
import Rewards from './Rewards.js';
import SaveAgain from './SaveAgain.js';

const RUN_NAMES = { lesson: 'Lesson', unit: 'Test', interview: 'Rehearsal', mistakes: 'Review' };

/** The end of any run. Children take the place of its list of mistakes. */
export default function SummaryPage({ run, request, children }) {
  const { passed, score, right, total, answers, rewards, saveFailed } = run;
  const navigation = useNavigation();
  const { name: routeName } = useRoute();
  const { inToday } = request;
  const isOfCourse = ['lesson', 'unit'].includes(request.kind);
  const isInterview = request.kind === 'interview';
  const finish = {
    type: 'finish',
    passed,
    score,
    rewards,
    isTest: request.kind === 'unit',
    inToday,
  };
  // What there is to say depends on the streak, so it waits for the save.
  const presentation = usePresentation(rewards ? [{ ...finish, isInterview }] : []);
  const offer = presentation?.offer;
  const missed = answers.filter(({ correct }) => !correct).map(({ question }) => question.written);

  const outcome = (
    <>
      <AppText variant="prompt" color="ending" centred style={styles.score}>
        {score}%
      </AppText>
      <AppText centred color="mutedText">
        {right} of {total} right{!passed && `. A pass is ${PASS_MARK}%.`}
      </AppText>
    </>
  );

  return (
    <Page>
      {presentation && <Finale presentation={presentation} />}
      <ResultSheet
        title={passed ? `${RUN_NAMES[request.kind] ?? 'Drill'} passed!` : 'Not passed yet'}
        score={outcome}
      >
        {presentation && <Reaction presentation={presentation} />}
        {passed && rewards && <Rewards rewards={rewards} offer={offer} />}
        {saveFailed && <SaveAgain onPress={run.retrySave} />}
        {!passed && rewards && (
          <Button label="Try again" onPress={() => navigation.replace(routeName, request)} />
        )}
        {isOfCourse && rewards && !(inToday && passed) && (
          <CourseButton request={request} passed={passed} />
        )}
        {offer && <GameButton kind={isOfCourse ? 'secondary' : 'primary'} />}
        {rewards && inToday && <TodayButton kind={passed ? 'primary' : 'secondary'} />}
        {rewards && !inToday && (
          <Button
            label={offer ? 'Skip' : 'Done'}
            kind={passed && !offer && !isOfCourse ? 'primary' : 'secondary'}
            onPress={() => (isInterview && !offer ? navigation.goBack() : navigation.popToTop())}
          />
        )}
      </ResultSheet>
      {children}
      {!children && missed.length > 0 && (
        <>
          <MistakeList questions={missed} />
          <VoiceNotice />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  score: { fontSize: 52 },
});
