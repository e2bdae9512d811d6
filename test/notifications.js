// A stand-in for expo-notifications' native side, written from its Swift and Kotlin. Triggers go
// through the library's own parser. `device.notifications` holds its state.
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import { device } from './device.js';

const IOS_LIMIT = 64;
const ANDROID_TRIGGERS = ['timeInterval', 'date', 'daily', 'weekly', 'monthly', 'yearly'];

const isAndroid = () => Platform.OS === 'android';
const inZone = (instant) => DateTime.fromMillis(instant, { zone: device.timeZone });

/** A trigger's first time after an instant, on the phone's clock as it is now. Sunday is weekday 1. */
function nextTime({ type, timestamp, year, month, day, weekday, hour, minute }, after) {
  if (type === 'date') return timestamp > after ? timestamp : null;
  const days =
    type === 'calendar'
      ? [inZone(after).set({ year, month, day })]
      : Array.from({ length: 8 }, (_, days) => inZone(after).plus({ days }));
  const times = days
    .filter((each) => type !== 'weekly' || (each.weekday % 7) + 1 === weekday)
    .map((each) => each.set({ hour, minute, second: 0, millisecond: 0 }).toMillis());
  return times.find((time) => time > after) ?? null;
}

/** The local times, as "2026-06-10 19:00", of what shows in the next days if the app stays closed. */
export function remindersInNext(days) {
  const { status, pending } = device.notifications;
  const end = Date.now() + days * 24 * 60 * 60 * 1000;
  const times = pending.slice(0, isAndroid() ? undefined : IOS_LIMIT).flatMap((request) => {
    // Android's alarm is an instant, worked out anew only when it has gone off.
    let time = isAndroid() ? request.alarm : nextTime(request.trigger, Date.now());
    const own = [];
    for (; time !== null && time < end; time = nextTime(request.trigger, time)) own.push(time);
    return own.filter((each) => each > Date.now());
  });
  if (status !== 'granted') return [];
  return times.sort().map((time) => inZone(time).toFormat('yyyy-MM-dd HH:mm'));
}

const permissions = async () => ({ status: device.notifications.status });

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: permissions,

  async requestPermissionsAsync() {
    const state = device.notifications;
    // The system asks once, and Android not before there is a channel.
    if (state.status === 'undetermined' && (!isAndroid() || state.channels.size > 0)) {
      Object.assign(state, { status: state.reply, prompts: state.prompts + 1 });
    }
    return permissions();
  },

  setNotificationChannelAsync: async (id) => void device.notifications.channels.add(id),
  cancelAllScheduledNotificationsAsync: async () => void (device.notifications.pending = []),
  dismissAllNotificationsAsync: async () => {},

  async scheduleNotificationAsync(request) {
    const { parseTrigger } = jest.requireActual(
      'expo-notifications/build/scheduleNotificationAsync',
    );
    const trigger = parseTrigger(request.trigger);
    if (isAndroid() && !ANDROID_TRIGGERS.includes(trigger.type)) {
      throw new Error(`Trigger of type: ${trigger.type} is not supported on Android.`);
    }
    device.notifications.pending.push({ trigger, alarm: nextTime(trigger, Date.now()) });
  },
};
