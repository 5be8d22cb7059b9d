import { useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, type ModalProps } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { clampPickerDate } from '../clampPickerDate';
import type { DatePickerProps } from '../inputAdapters';

/** The window height that the iOS calendar needs with its buttons. A lower window gets wheels. */
const MIN_CALENDAR_WINDOW_HEIGHT = 600;
const SHEET_MARGIN = 10;

/** On an iPhone, a modal supports only portrait unless it says otherwise. */
const IOS_MODAL_PROPS: ModalProps = {
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};

export function ExpoDatePicker(props: DatePickerProps) {
  const { isVisible, mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const iosDisplay = height >= MIN_CALENDAR_WINDOW_HEIGHT ? 'inline' : 'spinner';

  // The keyboard would otherwise return over the form when the picker closes.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      accentColor={colors.primary}
      buttonTextColorIOS={colors.primary}
      modalPropsIOS={IOS_MODAL_PROPS}
      modalStyleIOS={{ ...styles.sheet, marginBottom: Math.max(insets.bottom, SHEET_MARGIN) }}
      // Android's time dialog ignores the range.
      onConfirm={(date) => onConfirm(clampPickerDate(date, props))}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { width: '95%', maxWidth: 420, alignSelf: 'center' },
});
