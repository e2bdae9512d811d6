// As SQLite, a browser, Android and iOS word it.
const NO_ROOM = /disk is full|quota|no space left|enough space/i;

/** Why a read or a write failed, as a sentence for the learner. */
export const causeOf = (error) =>
  NO_ROOM.test(`${error.name} ${error.message}`)
    ? 'This device’s storage is full. Free some space and try again.'
    : `${error.message.replace(/\.$/, '')}.`;
