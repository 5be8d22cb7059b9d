import type { PrintDocument } from '@tankside/domain/exports';

import { sharePdf, useFileTask } from '@/components/export';
import { ActionButton, Row } from '@/components/ui';
import { useAdapters } from '@/device';
import { useToday } from '@/hooks';
import { formatCount } from '@/utils';

interface PrintButtonsProps {
  labelCount: number;
  createDocument: () => Promise<PrintDocument>;
}

export function PrintButtons({ labelCount, createDocument }: PrintButtonsProps) {
  const adapters = useAdapters();
  const today = useToday();
  const { runningTaskName, runTask } = useFileTask<'share' | 'print'>();

  const shareLabels = async () =>
    sharePdf(adapters, `Tank labels ${today}`, await createDocument());
  const printLabels = async () => adapters.printer.printDocument(await createDocument());

  return (
    <Row gap="md" wrap>
      <ActionButton
        fill
        variant="secondary"
        label="Share PDF"
        icon="share-outline"
        isBusy={runningTaskName === 'share'}
        onPress={() => void runTask('share', 'Could not share the labels', shareLabels)}
      />
      <ActionButton
        fill
        label={`Print ${formatCount(labelCount, 'label')}`}
        icon="print-outline"
        isBusy={runningTaskName === 'print'}
        onPress={() => void runTask('print', 'Could not print the labels', printLabels)}
      />
    </Row>
  );
}
