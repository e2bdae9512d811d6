import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { instantAt } from '../learning/calendar.js';

export const CAN_REMIND = true;

const CHANNEL = 'reminder';
const CONTENT = {
  title: 'A little Hungarian today?',
  body: 'A few minutes of practice make the day count.',
  sound: true,
};

// Android 13 asks for permission only once the app has a channel.
const openChannel = async () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

// Android's `granted` stays true when the app's notifications are switched off as a whole.
const allows = ({ status }) => status === 'granted';

export const mayRemind = async () => allows(await Notifications.getPermissionsAsync());

export async function askToRemind() {
  await openChannel();
  const ios = { allowAlert: true, allowSound: true };
  return allows(await Notifications.requestPermissionsAsync({ ios }));
}

function triggerOf({ hour, weekday, date }) {
  const time = { hour, minute: 0 };
  // The library's week starts on Sunday.
  if (weekday) return { type: 'weekly', weekday: (weekday % 7) + 1, ...time };
  if (!date) return { type: 'daily', ...time };
  // Only iOS has a trigger for a date on whatever clock the phone then keeps.
  if (Platform.OS !== 'ios') return { type: 'date', date: instantAt(date, hour) };
  const [year, month, day] = date.split('-').map(Number);
  return { type: 'calendar', year, month, day, ...time };
}

/** Replaces all that is scheduled or showing with these, from learning/plan/reminders.js. */
export async function setReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  if (reminders.length > 0) await openChannel();
  for (const reminder of reminders) {
    const trigger = { ...triggerOf(reminder), channelId: CHANNEL };
    await Notifications.scheduleNotificationAsync({ content: CONTENT, trigger });
  }
}
