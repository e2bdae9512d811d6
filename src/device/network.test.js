import { network } from '../../test/network.js';
import { onReconnect } from './network.js';

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

test.each([
  ['a repeated report is no reconnection', [WIFI, WIFI, WIFI], 1],
  ['coming back to the same network is a reconnection', [WIFI, OFFLINE, WIFI], 2],
  ['moving to another kind of network is a reconnection', [WIFI, { ...WIFI, type: 'CELLULAR' }], 2],
  ['passing a sign-in page is a reconnection', [{ ...WIFI, isInternetReachable: false }, WIFI], 2],
])('%s', (_, states, calls) => {
  const listener = jest.fn();
  const stop = onReconnect(listener);
  states.forEach((state) => network.listeners.forEach((tell) => tell(state)));
  stop();
  expect(listener).toHaveBeenCalledTimes(calls);
});
