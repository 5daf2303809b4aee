import { region } from './region';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-AU' }, { languageTag: 'de-DE' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

test('the settings are the preferred locale and the 24-hour switch', () => {
  expect(region.getSettings()).toEqual({ locale: 'en-AU', uses24HourClock: true });
});
