import { useState } from 'react';

import { CodeEntry, type InputProps } from '@/components/form';
import { LabelScanner } from '@/components/scanner';
import { IconAction, Sheet } from '@/components/ui';

/** A label code that is typed, or scanned from a label that is already printed. */
export function LabelInput(props: InputProps<string>) {
  const [isScanning, setIsScanning] = useState(false);

  function acceptLabel(labelCode: string): boolean {
    setIsScanning(false);
    props.onChange(labelCode);
    return true;
  }

  return (
    <>
      <CodeEntry
        {...props}
        autoCapitalize="characters"
        selectTextOnFocus
        trailing={
          <IconAction
            label="Scan a label"
            icon="scan-outline"
            color="primary"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && (
        <Sheet title="Scan a label" size="large" onClose={() => setIsScanning(false)}>
          <LabelScanner isActive submitLabel="Use label" onLabel={acceptLabel} />
        </Sheet>
      )}
    </>
  );
}
