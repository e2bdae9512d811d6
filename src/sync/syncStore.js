// Only Apple devices sync.
export const openSyncStore = () => null;
