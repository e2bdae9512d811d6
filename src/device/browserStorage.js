/** A phone keeps an app's files until the app is removed, so there is nothing to arrange. */
export const prepareStorage = async () => {};

export const mayEraseUnlessInstalled = () => false;
