// As SQLite, a browser, Android and iOS word it. When a browser's quota refuses a write, all that
// expo-sqlite passes on is that the disk, or tidying up after the statement, has failed.
const NO_ROOM = /disk is full|quota|no space left|enough space|disk I\/O|finalizing statement/i;
const DAMAGED = /not a database|disk image is malformed/i;

export const isDamage = (error) => DAMAGED.test(error.message);

/** Why a read or a write failed, as a sentence for the learner. */
export function causeOf(error) {
  if (isDamage(error)) return 'The file that holds your data is damaged.';
  if (NO_ROOM.test(`${error.name} ${error.message}`))
    return 'This device’s storage seems to be full. Free some space and try again.';
  return `${error.message.replace(/^Error: |\.$/g, '')}.`;
}
