import type { Protocol } from '@tankside/domain/model';
import { USAGE_WARNING_PERCENTAGE, type ProtocolUsage } from '@tankside/domain/protocols';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Meter, Panel, Pill, Row, Touchable, Typography } from '@/components/ui';
import { useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { colors, sizes, spacing } from '@/theme';
import { formatFishCount, formatNumber } from '@/utils';

import { formatValidity, getStatusPill } from '../services/protocolText';
import { FigureLink } from './FigureLink';

interface UsageCardProps {
  protocol: Protocol;
  usage: ProtocolUsage & { liveCount: number };
  /** Shows the title, as a link to the protocol. */
  hasTitle?: boolean;
  /** More `FigureLink`s. */
  children?: ReactNode;
}

/** An animal protocol's fish against its limit. */
export function UsageCard({ protocol, usage, hasTitle, children }: UsageCardProps) {
  const navigation = useLabNavigation();
  const today = useToday();
  const { usedCount, approvedFishLimit, usedPercentage, liveCount } = usage;
  const protocolId = protocol.id;
  const pill = getStatusPill(protocol, usage, today);
  const openStocks = (scope: 'used' | 'live') =>
    navigation.navigate('ProtocolStocks', { protocolId, scope });

  const statusRow = (
    <Row justify="space-between" gap="xs" wrap>
      <Typography variant="detail" color="muted">
        {formatValidity(protocol, today)}
      </Typography>
      <Pill {...pill} />
    </Row>
  );

  return (
    <Panel role="group" aria-label={`Usage of ${protocol.title}`} gap="none" style={styles.card}>
      {hasTitle ? (
        <Touchable
          role="link"
          onPress={() => navigation.navigate('ProtocolDetail', { protocolId })}
          style={styles.title}
        >
          <Typography variant="heading" numberOfLines={2}>
            {protocol.title}
          </Typography>
          {statusRow}
        </Touchable>
      ) : (
        statusRow
      )}
      <Column gap="none">
        <Touchable role="link" onPress={() => openStocks('used')} style={styles.usage}>
          <Row fill align="baseline" wrap style={styles.headline}>
            <Typography variant="hero">
              {usedPercentage === null
                ? formatNumber(usedCount)
                : `${formatNumber(usedPercentage)}%`}
            </Typography>
            <Typography color="muted">
              {approvedFishLimit === null
                ? 'fish used'
                : `${formatNumber(usedCount)} of ${formatFishCount(approvedFishLimit)} used`}
            </Typography>
          </Row>
          <Icon name="chevron-forward" size={18} color={colors.primary} />
        </Touchable>
        {approvedFishLimit !== null && (
          <Meter
            label="Fish used"
            ratio={usedCount / approvedFishLimit}
            tone={pill.tone}
            markRatio={USAGE_WARNING_PERCENTAGE / 100}
          />
        )}
        <Row wrap style={styles.figures}>
          {approvedFishLimit !== null && (
            <FigureLink
              value={formatNumber(Math.abs(approvedFishLimit - usedCount))}
              label={usedCount > approvedFishLimit ? 'over limit' : 'remaining'}
              onPress={() => openStocks('used')}
            />
          )}
          <FigureLink
            value={formatNumber(liveCount)}
            label="alive"
            onPress={() => openStocks('live')}
          />
          {children}
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: spacing.md },
  title: { gap: spacing.xs },
  usage: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: spacing.xs,
  },
  headline: { rowGap: 0 },
  figures: { marginTop: spacing.sm },
});
