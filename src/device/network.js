import { addNetworkStateListener } from 'expo-network';

/** Calls `listener` whenever the device joins a network, and returns a function that stops it. */
export function onReconnect(listener) {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => subscription.remove();
}
