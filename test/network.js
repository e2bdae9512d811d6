import { act } from '@testing-library/react-native';

/** What a screen test's phone can reach. `server` is null unless the test puts a stand-in there. */
export const network = { server: null, listeners: new Set() };

afterEach(() => {
  network.server = null;
});

export function setAirplaneMode(isOn) {
  network.server?.behave({ fail: isOn });
  return act(async () => network.listeners.forEach((tell) => tell({ isConnected: !isOn })));
}
