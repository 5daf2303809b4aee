import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '../ports/region';

// Hermes's default locale does not carry the phone's 24-hour switch.
export const region: Region = {
  getSettings: () => ({
    locale: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock === true,
  }),
};
