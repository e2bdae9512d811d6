import { screen } from '@testing-library/react-native';
import { deviceStore, openApp, openTab, press, restartApp } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { answerAll, shownQuestion } from '../../../test/drilling.js';
import { playSession } from '../../../test/history.js';
import { TOPIC_GROUPS } from '../../learning/questions/topics.js';
import { readWeights } from '../../storage/attempts.js';

/** Plays the drill up to that question, which it leaves unanswered so that its weight stays. */
async function comesUp(key) {
  for (let asked = 0; asked < 10; asked++) {
    if (shownQuestion().id === key) return true;
    await answerAll({ right: 1 });
  }
  return false;
}

async function setUp(topic) {
  await openTab('Practice');
  const group = TOPIC_GROUPS.find(({ topics }) =>
    topics.some(({ title }) => title.startsWith(topic)),
  );
  await press(group.title);
  await press(new RegExp(`^${topic}`));
}

test('check 5: a question missed twice weighs 5 and comes up in 20 of 20 drills on its topic', async () => {
  const key = 'conj:olvas:present:indef:2sg';
  await playSession(device.db, { answers: [[key, false]] });
  await playSession(device.db, { answers: [[key, false]] });
  expect((await deviceStore().read(readWeights)).get(key)).toBe(5);

  await openApp({ drillSetup: { topicId: 'verbs-sibilant', length: 10, levels: {} } });
  for (let drill = 0; drill < 20; drill++) {
    await press('Quick drill');
    expect(await comesUp(key)).toBe(true);
    await restartApp();
  }
});

test('Quick drill is 10 questions on the last setup, whose scores Practice shows', async () => {
  await openApp();
  await setUp('Past');
  await press('20', 'radio');
  await press('2', 'radio');
  await press('Start drill');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ max: 20 });

  await restartApp();
  await press('Quick drill');
  expect(shownQuestion()).toMatchObject({ topicId: 'verbs-past', level: 2 });
  await answerAll({ right: 6, wrong: 4 });
  await press('Done');
  await openTab('Practice');
  await press('Tenses');
  expect(screen.getByRole('button', { name: /^Past/ })).toHaveTextContent(/1 run · average 60%/);
  expect(screen.getByLabelText('Daily goal: 10/20')).toBeOnTheScreen();
});

test('a topic with fewer questions than asked says so', async () => {
  await openApp();
  await setUp('Essive');
  await press('30', 'radio');
  expect(screen.getByText(/This topic has \d+ questions at this level/)).toBeOnTheScreen();
});

test('the list of topics can be closed without choosing', async () => {
  await openApp();
  await setUp('Past');
  await press(/Change topic/);
  await press('Cancel');
  expect(screen.queryByText('Choose a topic')).toBeNull();
  expect(screen.getByRole('button', { name: /Change topic/ })).toHaveTextContent(/Past/);
});
