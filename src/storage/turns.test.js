import { coalesced } from './turns.js';

test('calls made during a run share one more run after it, even if the first fails', async () => {
  let runs = 0;
  let fail;
  const run = coalesced(() => (++runs === 1 ? new Promise((_, reject) => (fail = reject)) : runs));
  const first = run();
  await Promise.resolve();
  const later = [run(), run(), run()];
  expect(runs).toBe(1);
  fail(new Error('Offline'));
  await expect(first).rejects.toThrow('Offline');
  expect(await Promise.all(later)).toEqual([2, 2, 2]);
});
