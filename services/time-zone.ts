import { getCalendars } from 'expo-localization';

/** The device's IANA time zone. The server uses UTC when it is undefined. */
export function getTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
