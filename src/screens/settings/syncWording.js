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

const keptAsideNote = (count) =>
  `${count === 1 ? '1 change' : `${count} changes`} from another device could not be read and ` +
  `${count === 1 ? 'is' : 'are'} kept aside. Updating the app may help.`;

/** `{ icon, title, notes }` for the syncer's state. */
export function describeSync({ status, lastSyncAt, isWaiting, keptAside, error }) {
  const { note, ...heading } = STATUSES[status];
  const notes = [
    note,
    status === 'failed' && `Reason: ${error}`,
    lastSyncAt && `Last sync: ${timeOf(lastSyncAt)}`,
    status === 'on' && isWaiting && 'Some older history has yet to arrive from iCloud.',
    keptAside && keptAsideNote(keptAside),
  ];
  return { ...heading, notes: notes.filter(Boolean) };
}
