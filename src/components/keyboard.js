// A phone's system does all this for an attached keyboard. A browser needs the twin of this file.

export const CONTROL_KEYS = {};

export function placeKeyboard() {}

export const useKeyboardPlace = () => ({});
