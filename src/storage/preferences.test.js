import { loadPreferences } from './preferences.js';

function memoryStorage() {
  const items = new Map([['another.app', 'not JSON']]);
  return {
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key)]),
    setItem: async (key, value) => items.set(key, value),
  };
}

test('a change shows at once and is there after a restart', async () => {
  const storage = memoryStorage();
  const preferences = await loadPreferences(storage);
  const saving = preferences.set('settings', { owl: true });
  expect(preferences.get('settings')).toEqual({ owl: true });
  await saving;
  expect((await loadPreferences(storage)).get('settings')).toEqual({ owl: true });
});

test('a change that cannot be saved is taken back', async () => {
  const storage = memoryStorage();
  const preferences = await loadPreferences(storage);
  await preferences.set('best', 1);
  storage.setItem = () => Promise.reject(new Error('disk full'));
  await expect(preferences.set('best', 2)).rejects.toThrow('disk full');
  expect(preferences.get('best')).toBe(1);
});
