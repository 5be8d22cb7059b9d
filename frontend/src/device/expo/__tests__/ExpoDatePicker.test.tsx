import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ExpoDatePicker } from '../ExpoDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

const INITIAL_DATE = new Date(2026, 5, 8, 12, 0);

function renderPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<ExpoDatePicker isVisible mode="date" value={INITIAL_DATE} {...handlers} {...props} />);
  return handlers;
}

function emitPickerEvent(type, date) {
  fireEvent(screen.UNSAFE_getByType('SystemPicker'), 'change', { type }, date);
}

/** iOS has one sheet with a button. Android has a date dialog, then a time dialog. */
function confirmDate(date, mode = 'date') {
  emitPickerEvent('set', date);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Confirm'));
  else if (mode === 'datetime') emitPickerEvent('set', date);
}

it('shows no picker while it is not visible', () => {
  renderPicker({ isVisible: false });

  expect(screen.UNSAFE_queryByType('SystemPicker')).toBeNull();
});

it('confirms the chosen date', () => {
  const { onConfirm } = renderPicker();

  confirmDate(new Date(2026, 4, 1));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2026, 4, 1));
});

it('limits a time to maximumDate', () => {
  const { onConfirm } = renderPicker({ mode: 'datetime', maximumDate: INITIAL_DATE });

  confirmDate(new Date(2026, 5, 8, 18, 30), 'datetime');

  expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
});

it('limits a time to minimumDate', () => {
  const { onConfirm } = renderPicker({ mode: 'datetime', minimumDate: INITIAL_DATE });

  confirmDate(new Date(2026, 5, 8, 6, 30), 'datetime');

  expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
});

it('reports a cancellation', () => {
  const { onCancel } = renderPicker();

  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Cancel'));
  else emitPickerEvent('dismissed');

  expect(onCancel).toHaveBeenCalledTimes(1);
});
