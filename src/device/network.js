import { addNetworkStateListener } from 'expo-network';

/** Calls `listener` whenever the device joins a network, and returns a function that stops it. */
export function onReconnect(listener) {
  let last;
  const subscription = addNetworkStateListener(({ isConnected, isInternetReachable, type }) => {
    // Android repeats the state whenever a network's details change, such as its signal strength.
    const state = [isConnected, isInternetReachable, type].join();
    if (isConnected && state !== last) listener();
    last = state;
  });
  return () => subscription.remove();
}
