import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isScreenReaderOn } from '../device/screenReader';

const ReduceMotionContext = createContext(true);
const ScreenReaderContext = createContext(false);

export const useReduceMotion = () => useContext(ReduceMotionContext);
export const useScreenReader = () => useContext(ScreenReaderContext);

const isReduceMotionOn = () => AccessibilityInfo.isReduceMotionEnabled();

function useSystemSwitch(read, changeEvent, initial) {
  const [isOn, setIsOn] = useState(initial);
  useEffect(() => {
    read().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener(changeEvent, setIsOn);
    return () => subscription?.remove();
  }, [read, changeEvent]);
  return isOn;
}

/** Follows the system's accessibility switches while the app runs. */
export default function DeviceProvider({ children }) {
  // Nothing moves until the system has said that it may.
  const reduceMotion = useSystemSwitch(isReduceMotionOn, 'reduceMotionChanged', true);
  const screenReader = useSystemSwitch(isScreenReaderOn, 'screenReaderChanged', false);
  return (
    <ReduceMotionContext value={reduceMotion}>
      <ScreenReaderContext value={screenReader}>{children}</ScreenReaderContext>
    </ReduceMotionContext>
  );
}
