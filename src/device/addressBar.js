import { Linking, Share } from 'react-native';

// A phone has no address bar. Its links arrive through the app's scheme.
const SCHEME = 'ragozo://';
// A development build is opened through the same scheme.
const isOurs = (url) => url?.startsWith(SCHEME) && !url.includes('expo-development-client');

export const openedAt = () => ({ address: '/' });
export const showTrail = () => {};
export const askBeforeUnload = () => {};

/** Calls `open({ address })` for the link that started the app, and for each later one. */
export function followAddressBar(open) {
  const follow = (url) => isOurs(url) && open({ address: `/${url.slice(SCHEME.length)}` });
  Linking.getInitialURL().then(follow);
  const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => subscription.remove();
}

/** Opens the share sheet. Resolves to whether the link was copied instead. */
export async function shareLink(address) {
  await Share.share({ message: SCHEME + address.slice(1) });
  return false;
}
