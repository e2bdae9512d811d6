import fc from 'fast-check';
import { addDays, weekdayOf } from '../calendar.js';
import { remindersFor } from './reminders.js';

test('every day but the active ones has one reminder, within what iOS keeps', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.subarray([0, 1, 2]), (start, offsets) => {
      const dayAt = (offset) => addDays('2026-01-01', start + offset);
      const reminders = remindersFor(19, offsets.map(dayAt));
      const countOn = (day, dayOfWeek) =>
        reminders.filter(
          ({ date = day, weekday = dayOfWeek }) => date === day && weekday === dayOfWeek,
        ).length;
      const days = Array.from({ length: 112 }, (_, offset) => offset);
      expect(days.map(dayAt).map((day) => countOn(day, weekdayOf(day)))).toEqual(
        days.map((offset) => (offsets.includes(offset) ? 0 : 1)),
      );
      expect(reminders.length).toBeLessThanOrEqual(64);
    }),
    { numRuns: 20 },
  );
});
