import fc from 'fast-check';
import { memoryStorage } from '../../test/memoryStorage.js';
import { loadPreferences } from './preferences.js';
import { PREFERENCES } from './preferenceSchema.js';

const loadedFrom = (texts) => loadPreferences(memoryStorage(texts));

test('a change shows at once and is there after a restart', async () => {
  const storage = memoryStorage();
  const preferences = await loadPreferences(storage);
  const saving = preferences.set('gameBests', { pairs: 240 });
  expect(preferences.get('gameBests')).toEqual({ pairs: 240 });
  await saving;
  expect((await loadPreferences(storage)).get('gameBests')).toEqual({ pairs: 240 });
});

test('a change that cannot be saved is taken back', async () => {
  const storage = memoryStorage();
  const preferences = await loadPreferences(storage);
  await preferences.set('gameBests', { pairs: 1 });
  storage.setItem = () => Promise.reject(new Error('disk full'));
  await expect(preferences.set('gameBests', { pairs: 2 })).rejects.toThrow('disk full');
  expect(preferences.get('gameBests')).toEqual({ pairs: 1 });
});

test('a value that is cut short or has the wrong shape is reset, and no other', async () => {
  const preferences = await loadedFrom({
    'ragozo.recentLookups': '["olv',
    'ragozo.drillSetup': '{}',
    'ragozo.gameBests': '{"pairs":240}',
  });
  expect(preferences.get('recentLookups')).toEqual([]);
  expect(preferences.get('drillSetup')).toEqual(PREFERENCES.drillSetup.initial);
  expect(preferences.get('gameBests')).toEqual({ pairs: 240 });
});

test('one bad setting, item or score leaves its neighbours as they were', async () => {
  const preferences = await loadedFrom({
    'ragozo.settings': '{"owl":true,"dailyGoal":"many","speechRate":-1}',
    'ragozo.recentLookups': '["olvas",7,null,"ír"]',
    'ragozo.gameBests': '{"pairs":240,"scramble":"a lot"}',
  });
  expect(preferences.get('settings')).toMatchObject({ owl: true, dailyGoal: 20, speechRate: 1 });
  expect(preferences.get('recentLookups')).toEqual(['olvas', 'ír']);
  expect(preferences.get('gameBests')).toEqual({ pairs: 240 });
});

test.each(Object.entries(PREFERENCES))('%s reads anything as a good value', (_, preference) => {
  const { initial, read } = preference;
  expect(read(undefined)).toEqual(initial);
  expect(read(initial)).toEqual(initial);
  fc.assert(
    fc.property(fc.jsonValue(), (stored) => {
      expect(read(read(stored))).toEqual(read(stored));
    }),
  );
});
