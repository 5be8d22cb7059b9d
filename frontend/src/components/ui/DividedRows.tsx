import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

/** Draws a line between its children. */
export function DividedRows({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </View>
      ))}
    </View>
  );
}
