import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';

import { clampPickerDate, type DatePickerProps } from '@/device';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker(props: DatePickerProps) {
  return props.isVisible ? <OpenDatePicker {...props} /> : null;
}

function OpenDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { type, pattern } = INPUT_BY_MODE[mode];
  const [text, setText] = useState(format(value, pattern));

  return (
    <Modal transparent aria-label="Date picker" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <input
            aria-label="Picker date"
            type={type}
            value={text}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            onChange={(event) => setText(event.target.value)}
            style={{ font: 'inherit', padding: 12, border: '1px solid #94a3b8', borderRadius: 8 }}
          />
          <View style={styles.actions}>
            <Button accessibilityLabel="Cancel date" onPress={onCancel}>
              Cancel
            </Button>
            <Button
              accessibilityLabel="Confirm date"
              mode="contained"
              disabled={text === ''}
              onPress={() => onConfirm(clampPickerDate(parse(text, pattern, value), props))}
            >
              Confirm
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0006' },
  dialog: { width: 320, gap: 16, padding: 24, borderRadius: 20, backgroundColor: 'white' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
