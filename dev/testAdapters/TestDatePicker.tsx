import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { clampPickerDate, type DatePickerProps } from '@/device';

/**
 * To pick a date, change the text of the field labelled "Picker date" to a local ISO 8601 value
 * (`2026-06-08` or `2026-06-08T14:30`), then press the button "Confirm date".
 */
export function TestDatePicker(props: DatePickerProps) {
  return props.isVisible ? <OpenDatePicker {...props} /> : null;
}

function OpenDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(props.value);

  return (
    <View>
      <TextInput aria-label="Picker date" onChangeText={(text) => setDate(parseISO(text))} />
      <Pressable
        role="button"
        aria-label="Confirm date"
        onPress={() => props.onConfirm(clampPickerDate(date, props))}
      />
      <Pressable role="button" aria-label="Cancel date" onPress={props.onCancel} />
    </View>
  );
}
