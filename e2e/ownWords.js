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

/** On the import screen. `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles(file);
}
