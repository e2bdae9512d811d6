import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  deviceStore,
  openApp,
  openTab,
  press,
  restartApp,
  see,
} from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { answer, answerAll, takeLesson } from '../../../test/drilling.js';
import { playSession } from '../../../test/history.js';
import { markEach } from '../../../test/rehearsing.js';
import { FIVE_WORDS, keepWords } from '../../../test/words.js';
import Icon from '../../components/Icon.js';
import cheers from '../../content/cheers.json' with { type: 'json' };
import owlLines from '../../content/owlLines.json' with { type: 'json' };
import { localDate } from '../../learning/calendar.js';
import { lessonsWithStatus } from '../../learning/lessons.js';
import { DRILL_TOPICS } from '../../learning/questions/topics.js';

const MISSED = ['conj:olvas:present:indef:2sg', 'conj:kér:present:indef:1pl'];
const YESTERDAY = Date.now() - 24 * 60 * 60 * 1000;

const miss = (keys) =>
  playSession(device.db, { at: YESTERDAY, answers: keys.map((key) => [key, false]) });

async function rateGood() {
  await press('Show answer');
  await press(/^Good/);
}

const iconsShown = () => screen.UNSAFE_getAllByType(Icon).map(({ props }) => props.name);

test('Today leads through cards, mistakes and a lesson, over a restart, and offers a game at its end', async () => {
  await keepWords(deviceStore(), FIVE_WORDS.slice(0, 3));
  await miss(MISSED);
  await openApp();
  await openTab('Practice');
  await see('3 cards · 2 mistakes · 1 lesson');
  await press('Start Today');
  await rateGood();

  await restartApp();
  await openTab('Practice');
  await see('2 cards · 2 mistakes · 1 lesson');
  await press('Resume Today');
  await rateGood();
  await rateGood();
  await press('Continue');

  const asked = await answerAll({ right: 2 });
  expect(asked.map(({ id }) => id).sort()).toEqual([...MISSED].sort());
  await see('Review passed!');
  expect(button('Play a mini game')).toBeNull();
  await press('Continue');

  await takeLesson({ right: 8, wrong: 2 });
  expect(button('Play a mini game')).toBeNull();
  await press('Continue');

  await see('Done for today!');
  for (const said of ['3 reviewed', 'Passed, 100%', 'Passed, 80%'])
    expect(screen.getByText(said)).toBeOnTheScreen();
  expect(button('Play a mini game')).toBeOnTheScreen();
  expect([screen.queryByTestId('owl-line'), screen.queryByTestId('cheer')]).toEqual([null, null]);
  await press('Skip');
  await see('3 cards · 2 mistakes · 1 lesson');
  expect(button('See what you did')).toBeOnTheScreen();
});

test.each([
  [{ owl: true }, 'owl-line', owlLines.todayInPart],
  [{ enthusiastic: true, miniGames: false }, 'cheer', cheers.todayInPart.map(([text]) => text)],
])(
  'a part can be left and skipped, and with %j the end remarks on it',
  async (modes, id, lines) => {
    await miss(MISSED);
    await openApp({ settings: { ...modes, dailyGoal: 10 } });
    await openTab('Practice');
    await press('Start Today');
    await answerAll({ right: 2 });
    await press('Continue');
    await press('Back');
    await press('Skip this part');
    expect(await screen.findByTestId(id)).toHaveTextContent(new RegExp(lines.join('|')));
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    expect(Boolean(button('Play a mini game'))).toBe(modes.miniGames !== false);
  },
);

test('a plan with no pass says that the day is still open, and another round can earn it', async () => {
  await openApp({ settings: { dailyGoal: 10 } });
  await openTab('Practice');
  await press('Start Today');
  await takeLesson({ wrong: 10 });
  await press('Continue');
  await see(/will still make the day count/);
  expect(button('Play a mini game')).toBeNull();
  expect(iconsShown()).toContain('close-circle');
  await press('Another round');
  await see('5 mistakes');
  expect(button('Start')).toBeOnTheScreen();
});

test('a candidate’s interview questions earn the day', async () => {
  await openApp({ aim: { start: 'interview' }, settings: { dailyGoal: 10 } });
  await openTab('Practice');
  await press('Start Today');
  await markEach(Array(5).fill('done'));
  await press('Continue');
  await see('Done for today!');
  for (const said of ['5 interview questions', 'Passed, 100%', '1-day streak'])
    expect(screen.getByText(said)).toBeOnTheScreen();
});

test('the end leads on to the due cards that the plan left out', async () => {
  await keepWords(deviceStore(), FIVE_WORDS);
  const parts = [{ kind: 'cards', count: 1 }];
  await openApp({ today: { date: localDate(Date.now()), startedAt: Date.now(), parts } });
  await openTab('Practice');
  await press('Resume Today');
  await rateGood();
  await press('Continue');
  await see(/^4 cards still due, about 1 minute\./);
  await press('Review the rest');
  await see('4 left · 0 rated');
});

test('yesterday’s plan is not resumed', async () => {
  const parts = [{ kind: 'lesson', count: 10 }];
  await openApp({ today: { date: localDate(YESTERDAY), startedAt: YESTERDAY, parts } });
  await openTab('Practice');
  await see('2 lessons');
  expect(button('Start Today')).toBeOnTheScreen();
});

test('a review takes drills, lessons and words, each word once, and nothing that is gone', async () => {
  const [{ id }] = await keepWords(deviceStore(), FIVE_WORDS);
  const [lessonKey] = lessonsWithStatus({})[0].questionIds;
  const words = [`vocab:${id}:en-hu`, `vocab:${id}:hu-en`];
  await miss([MISSED[0], lessonKey, ...words, 'vocab:gone:hu-en', 'lesson:gone:1', 'interview']);
  await openApp();
  await openTab('Practice');
  await see('3 questions to put right');
  await press(/^Review mistakes/);
  const asked = (await answerAll({ right: 3 })).map((question) => question.id).sort();
  expect(asked).toEqual([MISSED[0], lessonKey, expect.stringContaining(`vocab:${id}:`)]);
  await see('1-day streak');
});

test('a weak point is one tap from its rule and from a drill, and Progress has the rest', async () => {
  await playSession(device.db, { topicId: 'prefixes' });
  await openApp({ drillSetup: { topicId: 'verbs-definite' } });
  await press('Quick drill');
  await answerAll({ right: 3, wrong: 7 });
  await press('Done');
  await openTab('Practice');
  // Which kinds of mistake were made depends on how the choices were dealt.
  const [link] = await screen.findAllByRole('button', { name: /^Read the rule: / });
  const [, kind] = link.props.accessibilityLabel.split(': ');
  await press(`Read the rule: ${kind}`);
  expect(await screen.findByRole('button', { name: /^Drill this/ })).toBeOnTheScreen();
  await press('Back');
  await press(`Drill it: ${kind}`);
  await see('10 left');
  await press('Close');

  await press(/^Progress/);
  await see('3 of your last 10 answers right');
  const day = Number(localDate(Date.now()).slice(8));
  expect(screen.getByLabelText(`Active days: ${day}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earlier month' })).toBeDisabled();
});

test('a weak point made in a lesson asks that lesson again, and none has no heading', async () => {
  await openApp();
  await openTab('Practice');
  expect(screen.queryByText('Weak points')).toBeNull();
  await press('Continue lesson');
  await takeLesson({ wrong: 10 });
  await press('Done');
  expect(screen.getByText('Weak points')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: /^Drill it/ })[0]);
  expect((await answer(true)).id).toMatch(/^lesson:vowels:/);
});

test('Progress shows the weakest topics, and the others when asked', async () => {
  const answers = Array(5).fill(['any', true]);
  for (const { id } of DRILL_TOPICS.slice(0, 9)) {
    await playSession(device.db, { topicId: id, answers });
  }
  await openApp();
  await openTab('Practice');
  await press(/^Progress/);
  expect(await screen.findAllByText(/answers right$/)).toHaveLength(8);
  await press('Show all 9 topics');
  expect(screen.getAllByText(/answers right$/)).toHaveLength(9);
});

test('Continue leads to the next part, however late the last one is read back', async () => {
  await miss(MISSED);
  await openApp();
  await openTab('Practice');
  await press('Start Today');
  await answerAll({ right: 1 });
  const { getAllAsync } = device.db;
  let resume;
  const stalled = new Promise((resolve) => (resume = resolve));
  device.db.getAllAsync = async (sql, values) => {
    if (sql.includes('ORDER BY endedAt')) await stalled;
    return getAllAsync(sql, values);
  };
  await answerAll({ right: 1 });
  await press('Continue');
  resume();
  await see(/card 1 of/);
});
