import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import DeadEnd from './DeadEnd.js';

export default function NotFoundScreen() {
  const navigation = useNavigation();
  useLayoutEffect(
    () => navigation.setOptions({ title: 'Not found', isShared: false }),
    [navigation],
  );
  return (
    <DeadEnd
      icon="compass"
      title="Nothing is at this address"
      text="The link may be mistyped or cut short, or lead to something that is not on this device."
    />
  );
}
