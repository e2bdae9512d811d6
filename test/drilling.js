import { fireEvent, screen } from '@testing-library/react-native';
import ChoiceGrid from '../src/screens/drill/ChoiceGrid.js';
import { press, settle } from './app.js';

/** The question on the Drill screen, with its `correctIndex`. */
export const shownQuestion = () => screen.UNSAFE_getByType(ChoiceGrid).props.question;

/** Taps the right tile, or a wrong one, and gives the question. */
export async function answer(correct) {
  const tiles = await screen.findAllByTestId('choice');
  const question = shownQuestion();
  fireEvent.press(tiles[(question.correctIndex + (correct ? 0 : 1)) % tiles.length]);
  await settle();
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
