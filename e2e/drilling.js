import {
  cellsOf,
  formsOf,
  knownVerb,
  PRONOUNS,
  TENSE_NAMES,
  TENSES,
} from '../src/grammar/verbs/index.js';
import { control, expect, openTab, press } from './fixtures.js';

const textOf = async (locator) => (await locator.textContent()).replaceAll('\u2060', '');

/** The place of the right tile in a verb question, worked out from what the screen shows. */
export async function rightTile(page) {
  await expect(control(page, 'Next')).toBeDisabled();
  const verb = knownVerb(await textOf(page.getByTestId('prompt')));
  const [pronoun, tense, object] = (await textOf(page.getByTestId('detail'))).split(' · ');
  const cell = cellsOf(TENSES.find((id) => TENSE_NAMES[id] === tense)).find(
    (each) => PRONOUNS[each.person] === pronoun && each.object === object.split(' ').at(-1),
  );
  const [form] = formsOf(verb, cell);
  return (await page.getByTestId('choice').allTextContents()).indexOf(form);
}

export async function answer(page, correct) {
  const place = ((await rightTile(page)) + (correct ? 0 : 1)) % 4;
  await page.getByTestId('choice').nth(place).click();
  await expect(page.getByTestId('verdict').last()).toContainText(correct ? 'Right.' : 'Wrong.');
}

/** Answers `right` verb questions rightly and then `wrong` wrongly, pressing Next after each. */
export async function answerAll(page, { right = 0, wrong = 0 }) {
  for (let count = 0; count < right + wrong; count++) {
    await answer(page, count < right);
    await press(page, 'Next');
  }
}

/** Turns on these switches of the Toys tab, and returns to the first tab. */
export async function switchOn(page, ...labels) {
  await openTab(page, 'Toys');
  for (const label of labels) await control(page, label, 'switch').check();
  await openTab(page, 'Reference');
}
