import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deviceStore, openApp, press, settle, type } from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { saveFile } from '../../device/files';
import { readStory, saveFacts, saveRewrite } from '../../storage/story.js';

async function open(path, values = {}) {
  await deviceStore().write(saveFacts, values);
  Linking.getInitialURL.mockResolvedValueOnce(`ragozo://${path}`);
  await openApp();
}

const stored = () => deviceStore().read(readStory);

test('a step shows examples until it is answered, and then speaks its own sentences in words', async () => {
  await open('story/children');
  await screen.findByText('Example, not your own facts');
  await press('Add a child');
  await press('Daughter', 'radio');
  await type('Child 1: Born on, year', '2012');
  expect(screen.queryByText('Example, not your own facts')).toBeNull();
  await press('Audio: A lányom kétezer-tizenkettőben született.');
  expect(device.spoken.at(-1).text).toBe('A lányom kétezer-tizenkettőben született.');
  expect(Object.values((await stored()).values)).toContain('daughter');

  await press('Remove child 1');
  await press('Remove');
  expect((await stored()).values).toEqual({});
});

test('what a full disk would not take is saved with the next change', async () => {
  await open('story/you');
  await screen.findByLabelText('Family name');
  setDiskFull(true);
  await type('Family name', 'Kiss');
  await screen.findByText(/^Could not save\./);
  setDiskFull(false);
  await type('Given names', 'Anna');
  expect((await stored()).values).toEqual({ 'me.familyName': 'Kiss', 'me.givenNames': 'Anna' });
});

test('a change of fact leaves a rewrite as it is, marked until it has been looked at', async () => {
  await open('story/hungarian', { 'hungarian.since': { year: '2020' } });
  await press('Edit: How long you have been learning');
  await type('Your answer, in Hungarian', 'a'.repeat(501));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await type('Your answer, in Hungarian', 'Már *régóta* tanulok.');
  await press('Cancel');
  await screen.findByText('Save what you have typed?');
  await press('Save');
  await type('Learning since', '2021');
  await screen.findByText('Look at this again');
  expect(screen.getByText('Már *régóta* tanulok.')).toBeOnTheScreen();
  await press('Mine is still right');
  expect(screen.queryByText('Look at this again')).toBeNull();
});

test('one step erases the facts, the rewrites and the app’s copy of a shared CV', async () => {
  await saveFile({ name: 'oneletrajz.txt', pieces: ['A nevem Kiss Anna.'] });
  await deviceStore().write(saveRewrite, 'job', { text: 'Pék vagyok.', basis: '' });
  await open('story', { 'me.familyName': 'Kiss' });
  await press('Erase my story');
  await press('Erase');
  await screen.findByText('Your story is erased.');
  expect(await stored()).toEqual({ values: {}, rewrites: {} });
  expect(device.files.size).toBe(0);
});

test("the CV is copied, shared and printed, with the learner's own answers if they wish", async () => {
  await open('cv', { 'me.familyName': 'Kiss', 'me.givenNames': 'Anna', 'work.job': 'baker' });
  await press('Copy');
  expect(device.clipboard).toMatch(
    /^Önéletrajz\n\nA nevem Kiss Anna\.\n\nJelenleg pékként dolgozom\./,
  );
  await press('With questions and answers', 'radio');
  await press('Share');
  await press('Print');
  await settle();
  for (const page of [device.shared.at(-1).bytes.toString(), device.printed.html]) {
    expect(page).toContain('Pék vagyok.');
    expect(page).not.toContain('Minta');
  }
});

test('a word of the CV can be tapped, unless words are hidden', async () => {
  await open('cv', { 'work.job': 'baker' });
  fireEvent.press(await screen.findByText('pékként'));
  await screen.findByRole('heading', { name: 'pék noun' });
  await press('Close word');
  await press('All', 'radio');
  expect(screen.getByText('J_______ p______ d_______.')).toBeOnTheScreen();
});
