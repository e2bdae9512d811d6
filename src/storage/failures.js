// As SQLite, a browser, Android and iOS word it. When a browser's quota refuses a write, all that
// expo-sqlite passes on is that the disk, or tidying up after the statement, has failed.
const NO_ROOM = /disk is full|quota|no space left|enough space|disk I\/O|finalizing statement/i;

/** Why a read or a write failed, as a sentence for the learner. */
export const causeOf = (error) =>
  NO_ROOM.test(`${error.name} ${error.message}`)
    ? 'This device’s storage seems to be full. Free some space and try again.'
    : `${error.message.replace(/\.$/, '')}.`;
