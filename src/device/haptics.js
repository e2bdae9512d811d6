import * as Haptics from 'expo-haptics';

const success = () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
const thump = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
const tap = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

const PATTERNS = { tap: [tap], success: [success], fanfare: [thump, thump, success] };
const BEAT_MS = 120;

/** Plays 'tap', 'success' or 'fanfare'. A device that cannot vibrate stays still. */
export async function vibrate(pattern) {
  for (const [index, pulse] of PATTERNS[pattern].entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, BEAT_MS));
    await pulse().catch(() => {});
  }
}
