import { screen } from '@testing-library/react-native';
import { openApp, openTab, press, see, setClock, type } from '../../../test/app.js';
import { markEach, openInterview } from '../../../test/rehearsing.js';

test('a date given here puts the questions into Today', async () => {
  setClock('2027-01-06T12:00Z');
  await openInterview();
  for (const [unit, text] of Object.entries({ year: '2027', month: '3', day: '2' })) {
    await type(`Interview date, ${unit}`, text);
  }
  await press('Back');
  await see(/^10 interview questions/);
  expect(screen.getByText('In 55 days · Fill in My story')).toBeOnTheScreen();
});

test('the day after the interview, its date is no error', async () => {
  await openInterview({ aim: { start: 'interview', interviewDate: '2020-03-02' } });
  expect(screen.getByText('That date has passed.')).not.toHaveProp('role', 'alert');
});

test('one who only follows Today is led to My story, and back', async () => {
  await openApp({ aim: { start: 'interview' }, settings: { dailyGoal: 10 } });
  await openTab('Practice');
  await screen.findByText('Fill in My story');
  await press('Start Today');
  await markEach(Array(5).fill('done'));
  await press('Open My story');
  await screen.findByText(/^Give your facts in English/);
  await press('Back');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('trying a round again asks the same questions', async () => {
  await openApp({ aim: { start: 'interview' }, settings: { dailyGoal: 10 } });
  await openTab('Practice');
  await press('Start Today');
  const keysAfter = async (mark) =>
    (await markEach(Array(5).fill(mark))).map(({ key }) => key).sort();
  const missed = await keysAfter('couldNotSay');
  await press('Try again');
  expect(await keysAfter('done')).toEqual(missed);
  await press('Continue');
  await see('Passed, 100%');
});
