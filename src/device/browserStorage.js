/** A phone keeps an app's files until the app is removed, so there is nothing to arrange. */
export const keepStorage = () => {};
export const repairStorage = async () => {};

export const mayEraseUnlessInstalled = () => false;
