import {
  cellsOf,
  commonVerbs,
  formsOf,
  knownVerb,
  PRONOUNS,
  TENSE_NAMES,
  TENSES,
} from '../src/grammar/verbs/index.js';
import { POLITE_PRONOUNS } from '../src/learning/questions/verbQuestions.js';
import { control, expect, openTab } from './fixtures.js';

const textOf = async (locator) => (await locator.textContent()).replaceAll('\u2060', '');

/** The place of the right tile in a verb question, worked out from what the screen shows. */
export async function rightTile(page) {
  await expect(control(page, 'Next')).toBeDisabled();
  const prompt = await textOf(page.getByTestId('prompt'));
  const verb = knownVerb(prompt) ?? commonVerbs().find(({ infinitive }) => infinitive === prompt);
  const detail = await textOf(page.getByTestId('detail'));
  const [pronoun, tense, object] = detail.split(' · ').slice(-3);
  const cell = cellsOf(TENSES.find((id) => TENSE_NAMES[id] === tense)).find(
    (each) =>
      [PRONOUNS[each.person], POLITE_PRONOUNS[each.person]].includes(pronoun) &&
      each.object === object.split(' ').at(-1),
  );
  const [form] = formsOf(verb, cell);
  return (await page.getByTestId('choice').allTextContents()).indexOf(form);
}

async function choose(page, correct, activate) {
  const place = ((await rightTile(page)) + (correct ? 0 : 1)) % 4;
  await activate(page.getByTestId('choice').nth(place));
  await expect(page.getByTestId('verdict').last()).toContainText(correct ? 'Right.' : 'Wrong.');
}

export const answer = (page, correct) => choose(page, correct, (tile) => tile.click());

/**
 * Answers `right` verb questions rightly and then `wrong` wrongly, pressing Next after each.
 * It uses the keyboard, which has no shield against double taps to wait out.
 */
export async function answerAll(page, { right = 0, wrong = 0 }) {
  for (let count = 0; count < right + wrong; count++) {
    await choose(page, count < right, (tile) => tile.press('Enter'));
    await control(page, 'Next').press('Enter');
  }
}

/** Turns on these switches of the Toys tab, and returns to the first tab. */
export async function switchOn(page, ...labels) {
  await openTab(page, 'Toys');
  for (const label of labels) await control(page, label, 'switch').check();
  await openTab(page, 'Reference');
}
