/** A phone runs one copy of an app, so there is never a wait. */
export const becomeSoleInstance = async () => {};
