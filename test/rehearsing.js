import { screen } from '@testing-library/react-native';
import TurnPage from '../src/screens/interview/TurnPage.js';
import { MARK_LABELS } from '../src/screens/interview/wording.js';
import { openApp, openTab, press } from './app.js';

/** Opens the app, on these preferences if any, and goes to the Interview page. */
export async function openInterview(preferences) {
  await openApp(preferences);
  await openTab('Practice');
  await press(/^Interview/);
  await screen.findByText('Topics');
}

/** The question on the Rehearsal screen. */
export async function askedQuestion() {
  await screen.findByRole('button', { name: 'Other words' });
  return screen.UNSAFE_getByType(TurnPage).props.run.question;
}

/** Reveals the answer and gives the mark, for each of these in turn. It gives the questions. */
export async function markEach(marks) {
  const questions = [];
  for (const mark of marks) {
    questions.push(await askedQuestion());
    await press(/^(Show|Hear) my answer$/);
    await press(MARK_LABELS[mark]);
  }
  return questions;
}
