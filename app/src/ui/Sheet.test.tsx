import { fireEvent, render, screen } from '@testing-library/react-native';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';

test('the system Back action asks to close the sheet', () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Actions" onClose={onClose} />);
  fireEvent(screen.getByText('Actions'), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('onClosed is called once for each dismissal', () => {
  const onClosed = jest.fn();
  const createSheet = (visible: boolean) => (
    <Sheet visible={visible} title="Actions" onClose={jest.fn()} onClosed={() => onClosed()} />
  );
  render(createSheet(false));
  for (const visible of [true, false, false, true, false]) screen.rerender(createSheet(visible));
  expect(onClosed).toHaveBeenCalledTimes(2);
});

test('onClosed is not called when an open sheet is unmounted, as when the app locks', () => {
  const onClosed = jest.fn();
  render(<Sheet visible title="Actions" onClose={jest.fn()} onClosed={onClosed} />);
  screen.unmount();
  expect(onClosed).not.toHaveBeenCalled();
});

test('a selected option runs only after its sheet has closed', () => {
  const onSelect = jest.fn();
  const props = { title: 'Actions', onClose: jest.fn(), options: [{ label: 'Reboot', onSelect }] };
  render(<OptionSheet visible {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Reboot' }));
  expect(onSelect).not.toHaveBeenCalled();
  screen.rerender(<OptionSheet visible={false} {...props} />);
  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('dismissing a reopened option sheet does not run the previous selection again', () => {
  const onSelect = jest.fn();
  const props = { title: 'Actions', onClose: jest.fn(), options: [{ label: 'Reboot', onSelect }] };
  render(<OptionSheet visible {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Reboot' }));
  for (const visible of [false, true, false]) screen.rerender(<OptionSheet visible={visible} {...props} />);
  expect(onSelect).toHaveBeenCalledTimes(1);
});
