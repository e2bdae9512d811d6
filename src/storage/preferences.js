import { createListeners } from './listeners.js';
import { PREFERENCES } from './preferenceSchema.js';
import { takeTurns } from './turns.js';

const PREFIX = 'ragozo.';

function parsed(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/**
 * Small per-device values as JSON in AsyncStorage, read once and then served from memory.
 * A change shows at once, and is taken back if it cannot be saved.
 */
export async function loadPreferences(storage) {
  async function load([name, { read }]) {
    return [name, read(parsed(await storage.getItem(PREFIX + name)))];
  }

  const saved = new Map(await Promise.all(Object.entries(PREFERENCES).map(load)));
  const shown = new Map(saved);
  const { subscribe, notify } = createListeners();
  const inTurn = takeTurns();

  function show(name, value) {
    shown.set(name, value);
    notify();
  }

  async function write(name, value) {
    try {
      await storage.setItem(PREFIX + name, JSON.stringify(value));
      saved.set(name, value);
    } catch (error) {
      if (shown.get(name) === value) show(name, saved.get(name));
      throw error;
    }
  }

  return {
    get: (name) => shown.get(name),

    set(name, given) {
      const value = PREFERENCES[name].read(given);
      show(name, value);
      return inTurn(() => write(name, value));
    },

    subscribe,
  };
}
