import { screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp';

test('dates follow regional settings that changed while the app was in the background', async () => {
  const app = await launchApp({ role: 'technician' });
  await app.openMoreItem('Account');
  await screen.findByText(/^Until \w+ \d+, \d{4}, \d+:\d\d\s[AP]M$/);

  await app.controlPhone((controls) => {
    controls.moveToBackground();
    controls.setRegionalSettings({ locale: 'en-GB', uses24HourClock: true });
    controls.moveToForeground();
  });

  expect(await screen.findByText(/^Until \d+ \w+ \d{4}, \d+:\d\d$/)).toBeOnTheScreen();
});
