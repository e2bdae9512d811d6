import { screen } from '@testing-library/react-native';
import { deviceStore, openApp, openTab, press } from '../../../test/app.js';
import { device, resetDevice, setDiskFull } from '../../../test/device.js';
import { passOnDaysAgo } from '../../../test/history.js';
import { keepWords } from '../../../test/words.js';

async function openSettings(preferences) {
  await openApp(preferences);
  await openTab('Settings');
}

async function saveBackup() {
  await press('Save a backup');
  await screen.findByText(/^Last backup: /);
  return device.shared.at(-1);
}

/** Gives the backup of a learner's phone, and opens Settings on a new one. */
async function changePhones() {
  await passOnDaysAgo(device.db, [1, 0]);
  await keepWords(deviceStore(), [['kert', 'garden']]);
  await openSettings({ settings: { dailyGoal: 30 } });
  const { bytes } = await saveBackup();
  screen.unmount();
  await resetDevice();
  await openSettings();
  return bytes;
}

async function choose(contents) {
  device.fileToPick = contents;
  await press('Restore…');
}

const countWords = () => device.db.sqlite.prepare('SELECT count(*) FROM words').pluck().get();

test('a backup is shown before it is restored, and then brings everything to Home', async () => {
  await choose(await changePhones());
  await screen.findByText('1 word, 1 card, 2 answers, 0 lessons passed, 2 active days');
  expect(screen.getByText(/brings back what you have deleted or reset/)).toBeOnTheScreen();
  expect(countWords()).toBe(0);
  await press('Restore');
  await screen.findByText('Backup restored');
  await openTab('Reference');
  for (const total of ['Day streak: 2', 'Due today: 1', 'Daily goal: 1/30']) {
    expect(screen.getByLabelText(total)).toBeOnTheScreen();
  }
});

test('a cut or binary file is refused with the cause, and changes nothing', async () => {
  await choose((await changePhones()).subarray(0, -40));
  await screen.findByText(/cut short.*Nothing was changed/);
  await choose([0xff, 0xd8, 0xff]);
  await screen.findByText(/could not be read as text/);
  expect(countWords()).toBe(0);
});

test('a restore that meets a full disk says so, and can be tried again', async () => {
  await choose(await changePhones());
  setDiskFull(true);
  await press('Restore');
  await screen.findByText(/^Restoring did not finish/);
  setDiskFull(false);
  await press('Restore');
  await screen.findByText('Backup restored');
  expect(countWords()).toBe(1);
});

test('a backup that could not be written does not count as made', async () => {
  await openSettings();
  setDiskFull(true);
  await press('Save a backup');
  await screen.findByText(/^No backup was made.*full/);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test.each([null, false])(
  'a cancelled share sheet (%s) counts as no backup, and can be tried again',
  async (shareTo) => {
    await openSettings();
    device.shareTo = shareTo;
    await press('Save a backup');
    await screen.findByRole('button', { name: 'Save a backup', disabled: false });
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByText('Was the backup file saved?')).toBeNull();
  },
);

test('where the system does not tell, a backup counts only once the learner says so', async () => {
  await openSettings();
  device.shareTo = 'com.apple.UIKit.activity.CopyToPasteboard';
  await press('Save a backup');
  await screen.findByText('Was the backup file saved?');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  await press('Yes, it was');
  expect(screen.getByText(/^Last backup: /)).toBeOnTheScreen();
  expect(screen.getByText(/anyone who has it can read it/)).toBeOnTheScreen();
});

test('the file is named by its date, and never holds the curator code', async () => {
  device.secrets.set('ragozo.curatorCode', 'open-sesame');
  await openSettings({ settings: { isCurator: true } });
  const { name, bytes } = await saveBackup();
  expect(name).toMatch(/^ragozo-backup-\d{4}-\d\d-\d\d\.jsonl$/);
  expect(bytes.toString()).not.toContain('open-sesame');
});
