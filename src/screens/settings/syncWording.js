import { timeOf } from '../../learning/calendar.js';

const OFF = { icon: 'cloud-offline', title: 'Sync off' };

const STATUSES = {
  unavailable: {
    ...OFF,
    note: 'Your words, cards and history stay on this device. Sync needs iCloud on an iPhone or iPad.',
  },
  off: {
    ...OFF,
    note: 'Your words, cards and history stay on this device. To sync them, sign in to iCloud and turn on iCloud Drive in the Settings app.',
  },
  checking: { icon: 'sync', title: 'Syncing…' },
  on: {
    icon: 'cloud-done',
    title: 'Sync on',
    note: 'Your words, cards and history are shared with your other Apple devices.',
  },
  incomplete: { icon: 'cloud-download', title: 'Sync incomplete' },
  otherAccount: {
    icon: 'pause-circle',
    title: 'Sync paused',
    note: 'This looks like a different iCloud account. Nothing is uploaded to it unless you say so, and everything stays on this device.',
  },
  failed: {
    icon: 'alert-circle',
    title: 'Sync failed',
    note: 'Your changes are safe on this device, and sync will try again by itself.',
  },
};

// In the order in which they get room in iCloud's summary.
const PROGRESS = {
  words: 'words',
  cards: 'cards',
  lessons: 'lesson results',
  streak: 'streak',
  tokens: 'tokens',
  others: 'other saved work',
  mistakes: 'mistakes to review',
};

const ONLY_HISTORY =
  'Some older history has yet to arrive from iCloud. Your words, cards, lesson results, streak, tokens and mistakes are here.';

const listOf = (names) => names.join(', ').replace(/, ([^,]*)$/, ' and $1');

const lackingNotes = (names) => [
  `Some files have yet to arrive from iCloud, so this device may lack older history and part of your ${listOf(names)}.`,
  'If this lasts, save a backup on your other device and restore it here.',
];

const keptAsideNote = (count) =>
  `${count === 1 ? '1 change' : `${count} changes`} from another device could not be read and ` +
  `${count === 1 ? 'is' : 'are'} kept aside. Updating the app may help.`;

/** `{ icon, title, notes }` for the syncer's state. */
export function describeSync({ status, lastSyncAt, isWaiting, missing, keptAside, error }) {
  const isBehind = status === 'on' && isWaiting;
  const lacking = isBehind ? Object.keys(PROGRESS).filter((tier) => missing.includes(tier)) : [];
  const isIncomplete = lacking.length > 0;
  const { note, ...heading } = STATUSES[isIncomplete ? 'incomplete' : status];
  const notes = [
    ...(isIncomplete ? lackingNotes(lacking.map((tier) => PROGRESS[tier])) : [note]),
    status === 'failed' && `Reason: ${error}`,
    lastSyncAt && `Last sync: ${timeOf(lastSyncAt)}`,
    isBehind && !isIncomplete && ONLY_HISTORY,
    keptAside && keptAsideNote(keptAside),
  ];
  return { ...heading, notes: notes.filter(Boolean) };
}
