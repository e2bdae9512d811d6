import { useSyncExternalStore } from 'react';
import { onForeground } from '../device/foreground.js';
import { followTimeZone } from '../device/timeZone';
import { dayBounds, localDate } from '../learning/calendar.js';

const today = () => localDate(Date.now());

function onNewDay(listener) {
  let timer;
  function waitForMidnight() {
    followTimeZone();
    clearTimeout(timer);
    timer = setTimeout(check, dayBounds(today())[1] - Date.now());
  }
  function check() {
    waitForMidnight();
    listener();
  }
  waitForMidnight();
  // Timers sleep in the background, and the time zone may have changed meanwhile.
  const stop = onForeground(check);
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** The local date, as 2026-03-29, which moves on at midnight while the app is open. */
export const useToday = () => useSyncExternalStore(onNewDay, today);
