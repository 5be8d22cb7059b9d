import type { ViewStyle } from 'react-native';

import { ActionButton, Row, type ActionButtonProps } from '@/components/ui';

export function CrossButtons({
  actions,
  style,
}: {
  actions: readonly ActionButtonProps[];
  style?: ViewStyle;
}) {
  return (
    <Row wrap style={style}>
      {actions.map((action) => (
        <ActionButton key={action.label} fill variant="secondary" {...action} />
      ))}
    </Row>
  );
}
