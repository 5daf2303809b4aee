import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchApp } from '../../test/launchApp';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

testOnAndroid('Back ends a selection and stays on the list', async () => {
  const app = await launchApp({ role: 'technician' });
  await app.openMoreItem('Devices');
  await app.pressButton('Select');
  await screen.findByText('0 selected');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
  expect(screen.queryByText('0 selected')).not.toBeOnTheScreen();
});
