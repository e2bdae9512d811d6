import { control, expect, openApp, openTab, press } from './fixtures.js';

export async function openWords(page, entry) {
  await openApp(page);
  await openTab(page, 'Words');
  if (entry) await press(page, entry);
}

export const fill = (page, label, text) => control(page, label, 'textbox').fill(text);

/** From a word list, and back to it. */
export async function addWord(page, hu, en, notes = '') {
  await press(page, 'Add a word');
  await fill(page, 'Hungarian', hu);
  await fill(page, 'English', en);
  await fill(page, 'Notes', notes);
  await press(page, 'Save');
  await expect(control(page, 'Add a word')).toBeVisible();
}
