import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Finale from '../../components/artwork/Finale.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import DoubleTapShield from '../../components/DoubleTapShield.js';
import { NO_FOCUS_RING } from '../../components/layout.js';
import Page from '../../components/Page.js';
import Reaction from '../../components/Reaction.js';
import Title from '../../components/Title.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { startReadingAt } from '../../device/focus';
import { PASS_MARK } from '../../learning/scoring.js';
import { usePresentation } from '../../state/usePresentation.js';
import { GAP, SHEET_RADIUS } from '../../theme.js';
import CourseButton from './CourseButton.js';
import MistakeList from './MistakeList.js';
import Rewards from './Rewards.js';

const COURSE_RUNS = { lesson: 'Lesson', unit: 'Test' };

/** The end of any run. Children take the place of its list of mistakes. */
export default function SummaryPage({ run, request, children }) {
  const { passed, score, right, total, answers, rewards, saveFailed } = run;
  const navigation = useNavigation();
  const { name: routeName } = useRoute();
  const courseRun = COURSE_RUNS[request.kind];
  const isInterview = request.kind === 'interview';
  const finish = { type: 'finish', passed, score, rewards, isTest: request.kind === 'unit' };
  // What there is to say depends on the streak, so it waits for the save.
  const presentation = usePresentation(rewards ? [{ ...finish, isInterview }] : []);
  const offer = presentation?.offer;
  const missed = answers.filter(({ correct }) => !correct).map(({ question }) => question.written);
  const title = useRef(null);
  useEffect(() => {
    startReadingAt(title.current);
  }, []);

  // Straight over Home, however the learner came here, so that rounds of earning and playing do not pile up.
  const openGames = () =>
    navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name: 'Games' }] });

  return (
    <Page>
      {presentation && <Finale presentation={presentation} />}
      <Card tone="sheet" style={styles.sheet}>
        <View>
          <Title ref={title} tabIndex={-1} centred style={styles.title}>
            {passed
              ? `${courseRun ?? (isInterview ? 'Rehearsal' : 'Drill')} passed!`
              : 'Not passed yet'}
          </Title>
          <AppText variant="prompt" color="ending" centred style={styles.score}>
            {score}%
          </AppText>
          <AppText centred color="mutedText">
            {right} of {total} right{!passed && `. A pass is ${PASS_MARK}%.`}
          </AppText>
        </View>
        {presentation && <Reaction presentation={presentation} />}
        {passed && rewards && <Rewards rewards={rewards} offer={offer} />}
        {saveFailed && (
          <>
            <AppText variant="strong" color="wrong" centred>
              This result is not saved yet.
            </AppText>
            <Button label="Save again" onPress={run.retrySave} />
          </>
        )}
        {!passed && rewards && (
          <Button label="Try again" onPress={() => navigation.replace(routeName, request)} />
        )}
        {courseRun && rewards && <CourseButton request={request} passed={passed} />}
        {offer && (
          <Button
            label="Play a mini game"
            kind={courseRun ? 'secondary' : 'primary'}
            onPress={openGames}
          />
        )}
        {rewards && (
          <Button
            label={offer ? 'Skip' : 'Done'}
            kind={passed && !offer && !courseRun ? 'primary' : 'secondary'}
            onPress={() => (isInterview ? navigation.goBack() : navigation.popToTop())}
          />
        )}
        <DoubleTapShield />
      </Card>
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
  sheet: { borderRadius: SHEET_RADIUS, padding: 1.6 * GAP, gap: 1.2 * GAP },
  title: { ...NO_FOCUS_RING, fontSize: 24 },
  score: { fontSize: 52 },
});
