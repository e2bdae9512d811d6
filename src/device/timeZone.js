import { getCalendars } from 'expo-localization';
import { IANAZone, Settings } from 'luxon';

let zoneAtStart;

/**
 * Makes local dates follow the phone's time zone. Hermes keeps the offset that it started with,
 * so after a change the zone has to be named. The first call notes where the app started.
 */
export function followTimeZone() {
  const [{ timeZone }] = getCalendars();
  zoneAtStart ??= timeZone;
  const hasMoved = timeZone !== zoneAtStart && IANAZone.isValidZone(timeZone);
  Settings.defaultZone = hasMoved ? timeZone : 'system';
}
