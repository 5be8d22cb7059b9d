import { LABEL_FORMAT_IDS, LABEL_FORMATS, type BarcodeKind } from '@tankside/domain/labels';
import { View } from 'react-native';

import { InputFrame, listChoices, SegmentInput, type FieldBinding } from '@/components/form';
import { ChoiceCard, Grid, Panel } from '@/components/ui';
import { useLayout } from '@/theme';

import type { LabelPreferences } from '../services/labelPreferences';
import { FORMAT_DESCRIPTIONS } from '../services/labelText';

const BARCODE_CHOICES = listChoices<BarcodeKind>({ qr: 'QR code', code128: 'Code128' });

export function LabelOptions({ value, onChange }: FieldBinding<LabelPreferences>) {
  const { isPhone } = useLayout();
  return (
    <Panel>
      <SegmentInput
        label="Barcode"
        choices={BARCODE_CHOICES}
        value={value.barcodeKind}
        onChange={(barcodeKind) => onChange({ ...value, barcodeKind })}
      />
      <InputFrame label="Format">
        <View role="radiogroup" aria-label="Format">
          <Grid columnCount={isPhone ? 1 : 2} gap="sm">
            {LABEL_FORMAT_IDS.map((formatId) => (
              <ChoiceCard
                key={formatId}
                title={LABEL_FORMATS[formatId].name}
                description={FORMAT_DESCRIPTIONS[formatId]}
                isSelected={formatId === value.formatId}
                onPress={() => onChange({ ...value, formatId })}
              />
            ))}
          </Grid>
        </View>
      </InputFrame>
    </Panel>
  );
}
