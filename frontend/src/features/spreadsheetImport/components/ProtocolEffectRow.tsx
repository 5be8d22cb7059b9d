import { getExcessCount, USAGE_WARNING_PERCENTAGE } from '@tankside/domain/protocols';
import type { ProtocolEffect } from '@tankside/domain/spreadsheetImport';

import { Column, Meter, Pill, Row, Typography } from '@/components/ui';
import { getStatusPill } from '@/features/protocols';
import { useToday } from '@/hooks';
import { spacing } from '@/theme';
import { formatFishCount, formatNumber, joinDetails } from '@/utils';

/** An animal protocol's usage before and after the import. */
export function ProtocolEffectRow({ protocol, isNew, previousCount, usage }: ProtocolEffect) {
  const today = useToday();
  const { usedCount, approvedFishLimit } = usage;
  const pill = getStatusPill(protocol, usage, today);
  const excessCount = getExcessCount(usage, 0);
  const usageText =
    approvedFishLimit === null
      ? formatFishCount(usedCount)
      : `${formatNumber(usedCount)} of ${formatFishCount(approvedFishLimit)}`;

  return (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      <Row justify="space-between" wrap>
        <Typography variant="strong">{protocol.title}</Typography>
        {isNew ? <Pill tone="info" label="New, no limit yet" /> : <Pill {...pill} />}
      </Row>
      {approvedFishLimit !== null && (
        <Meter
          label={`Usage of ${protocol.title}`}
          ratio={usedCount / approvedFishLimit}
          tone={pill.tone}
          markRatio={USAGE_WARNING_PERCENTAGE / 100}
        />
      )}
      <Typography variant="detail" color="secondary">
        {joinDetails(
          `From ${formatNumber(previousCount)} to ${usageText} used`,
          excessCount > 0 && `${formatNumber(excessCount)} over the limit`,
        )}
      </Typography>
    </Column>
  );
}
