import { fireEvent, screen } from '@testing-library/react-native';
import QuestionView from '../src/screens/drill/QuestionView.js';
import { button, press, settle, type } from './app.js';

/** The question on the Drill screen, with its `correctIndex`. */
export const shownQuestion = () => screen.UNSAFE_getByType(QuestionView).props.run.question;

async function choose({ correctIndex }, correct) {
  const tiles = screen.getAllByTestId('choice');
  fireEvent.press(tiles[(correctIndex + (correct ? 0 : 1)) % tiles.length]);
  await settle();
}

export async function typeAnswer(text) {
  await type('Your answer', text);
  await press('Check');
}

/** Lays these tiles in turn, and checks the sentence. */
export async function layTiles(texts) {
  for (const name of texts) {
    const free = screen.getAllByRole('button', { name, disabled: false });
    fireEvent.press(free.find(({ props }) => props.testID === 'tile'));
  }
  await press('Check');
}

const write = (question, correct) => typeAnswer(correct ? question.answer : 'xxx');

// As they are dealt, the tiles are never in a right order.
const build = ({ tiles, written }, correct) => layTiles(correct ? written.tiles : tiles);

const ANSWERERS = { choose, listen: choose, type: write, dictation: write, build };

/** Answers the question rightly or wrongly, whatever its kind, and gives it. */
export async function answer(correct) {
  await screen.findByRole('progressbar', { name: 'Questions answered' });
  const question = shownQuestion();
  await ANSWERERS[question.kind](question, correct);
  return question;
}

/** Answers `right` questions rightly and then `wrong` wrongly, pressing Next after each. */
export async function answerAll({ right = 0, wrong = 0 }) {
  const questions = [];
  for (let count = 0; count < right + wrong; count++) {
    questions.push(await answer(count < right));
    await press('Next');
  }
  return questions;
}

/** Reads the cards of the lesson that is open, and answers its questions as `answerAll` does. */
export async function takeLesson(results) {
  await screen.findByText(/card 1 of/);
  while (!button('Questions')) await press('Next');
  await press('Questions');
  await answerAll(results);
}
