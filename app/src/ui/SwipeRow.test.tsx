import { fireEvent, render, screen } from '@testing-library/react-native';
import StarOff from 'lucide-react-native/icons/star-off';
import { Row } from './Row';
import { SwipeRow } from './SwipeRow';

function renderSwipeRow(disabled: boolean) {
  const onAction = jest.fn();
  render(
    <SwipeRow label="Unstar" icon={StarOff} onAction={onAction} disabled={disabled}>
      <Row title="SRV-01" onPress={jest.fn()} />
    </SwipeRow>,
  );
  return { onAction, row: screen.getByRole('button', { name: 'SRV-01' }) };
}

test('a screen reader can run the swipe action from the row', () => {
  const { onAction, row } = renderSwipeRow(false);
  const [action] = row.props.accessibilityActions;
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  expect(onAction).toHaveBeenCalledTimes(1);
});

test('a disabled swipe action is not offered to a screen reader', () => {
  expect(renderSwipeRow(true).row.props.accessibilityActions).toBeUndefined();
});
