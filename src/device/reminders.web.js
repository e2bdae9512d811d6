// A closed page cannot wake itself without a push server.
export const CAN_REMIND = false;

export const mayRemind = async () => false;
export const askToRemind = mayRemind;
export const setReminders = async () => {};
