import { parseDate, type DateOrder } from '@tankside/domain/spreadsheetImport';
import { View } from 'react-native';

import { ChoiceCard, Grid, Panel, Pill } from '@/components/ui';
import { useLayout } from '@/theme';
import { formatDate } from '@/utils';

import { DATE_ORDER_LABELS } from '../services/importText';

interface DateOrderQuestionProps {
  exampleText: string;
  orders: readonly DateOrder[];
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({
  exampleText,
  orders,
  value,
  onChange,
}: DateOrderQuestionProps) {
  const { isPortraitPhone } = useLayout();
  return (
    <Panel
      title={`Which date is ${exampleText}?`}
      accessory={
        value === null && <Pill tone="warning" icon="help-circle" label="Needs an answer" />
      }
    >
      <View role="radiogroup" aria-label="Date order">
        <Grid columnCount={isPortraitPhone ? 1 : orders.length} gap="sm">
          {orders.map((order) => {
            const date = parseDate(exampleText, order);
            return (
              <ChoiceCard
                key={order}
                title={date ? formatDate(date) : 'Not a date'}
                description={`${DATE_ORDER_LABELS[order]}, in every row`}
                isSelected={order === value}
                onPress={() => onChange(order)}
              />
            );
          })}
        </Grid>
      </View>
    </Panel>
  );
}
