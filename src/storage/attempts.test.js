import { createAccount } from '../../test/iCloud.js';
import { createPhone, syncAll } from '../../test/syncing.js';
import { resetHistory, saveAttempt } from './attempts.js';

const answer = (phone, id, fields) =>
  phone.store.write(saveAttempt, { id, questionKey: 'key', sessionId: 'session', ...fields });
const mistakesOn = (phone) => phone.rows('SELECT id, kind FROM mistakes');

test('a mistake’s kind reaches other devices, and a reset clears it on all of them', async () => {
  const account = createAccount();
  const [one, other] = [createPhone(account), createPhone(account)];
  await answer(one, 'a', { correct: false, mistakeKind: 'harmony' });
  await answer(one, 'b', { correct: false });
  await answer(one, 'c', { correct: true });
  await syncAll(one, other);
  expect(mistakesOn(other)).toEqual([{ id: 'a', kind: 'harmony' }]);

  await other.store.write(resetHistory);
  await syncAll(other, one);
  expect([one, other].map(mistakesOn)).toEqual([[], []]);
});
