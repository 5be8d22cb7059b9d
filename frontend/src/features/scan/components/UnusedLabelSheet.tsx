import { labelCodeSchema } from '@tankside/domain/model';
import { useState } from 'react';

import { ActionButton, Notice, Sheet, Typography } from '@/components/ui';
import { PlaceLabelSheet } from '@/features/tanks';
import { useAppSelector } from '@/hooks';
import { selectSyncSummary } from '@/store';

export interface UnusedLabel {
  labelCode: string;
  isRetired: boolean;
}

interface UnusedLabelSheetProps extends UnusedLabel {
  onCreated: (tankId: string) => void;
  onClose: () => void;
}

const UNKNOWN_LABEL_TEXT = {
  title: 'Label not in this lab',
  message: 'No tank has this label yet. You can put it on a new tank in an empty slot.',
  actionLabel: 'Assign to an empty slot',
};

const RETIRED_LABEL_TEXT = {
  title: 'This tank is retired',
  message: 'It is no longer on a rack. You can use it again, with this label, in an empty slot.',
  actionLabel: 'Reuse in an empty slot',
};

/** Offers an empty slot for a label that is unknown, or whose tank is retired. */
export function UnusedLabelSheet({ isRetired, ...placeProps }: UnusedLabelSheetProps) {
  const { connection } = useAppSelector(selectSyncSummary);
  const [isPlacing, setIsPlacing] = useState(false);
  if (isPlacing) return <PlaceLabelSheet {...placeProps} />;

  const { labelCode, onClose } = placeProps;
  const { title, message, actionLabel } = isRetired ? RETIRED_LABEL_TEXT : UNKNOWN_LABEL_TEXT;
  const isValidLabel = labelCodeSchema.safeParse(labelCode).success;
  const footer = (
    <>
      {isValidLabel && (
        <ActionButton label={actionLabel} icon="grid-outline" onPress={() => setIsPlacing(true)} />
      )}
      <ActionButton variant="secondary" label="Scan another label" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} subtitle={labelCode} footer={footer} onClose={onClose}>
      <Typography color="secondary">
        {isValidLabel ? message : 'This code cannot be used as a tank label.'}
      </Typography>
      {isValidLabel && !isRetired && connection === 'offline' && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="This device is offline. A tank that was labelled on another device appears after the next sync."
        />
      )}
    </Sheet>
  );
}
