import type { ProtocolStats } from '@tankside/domain/api';
import { useState } from 'react';

import { ActionButton, Grid } from '@/components/ui';
import { FigureLink, UsageCard } from '@/features/protocols';
import { useLabQuery, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { formatFigure, type PeriodFigure } from '../services/periodFigures';
import { listProtocolCards } from '../services/protocolCards';

const INITIAL_CARD_COUNT = 6;

/** Starts with the first few protocols, and with every one that has a warning. */
export function ProtocolCards({ stats }: { stats: ProtocolStats }) {
  const navigation = useLabNavigation();
  const { isWide } = useLayout();
  const cards = useLabQuery(listProtocolCards, stats, useToday());
  const [isExpanded, setIsExpanded] = useState(false);
  if (cards.length === 0) return null;

  const shownCards = cards.filter(
    ({ status }, index) => isExpanded || index < INITIAL_CARD_COUNT || status === 'warning',
  );
  const openEvents = (protocolId: string, figure: PeriodFigure) =>
    navigation.navigate('ProtocolEvents', { protocolId, from: stats.from, to: stats.to, figure });

  return (
    <>
      <Grid columnCount={isWide && cards.length > 1 ? 2 : 1}>
        {shownCards.map(({ protocol, totals }) => (
          <UsageCard key={protocol.id} protocol={protocol} usage={totals} hasTitle>
            <FigureLink
              value={formatFigure(totals, 'deaths')}
              label={totals.deathCount === 1 ? 'death this period' : 'deaths this period'}
              onPress={() => openEvents(protocol.id, 'deaths')}
            />
            <FigureLink
              value={formatFigure(totals, 'recounts')}
              label="by recount"
              onPress={() => openEvents(protocol.id, 'recounts')}
            />
          </UsageCard>
        ))}
      </Grid>
      {shownCards.length < cards.length && (
        <ActionButton
          variant="secondary"
          label={`Show all ${formatCount(cards.length, 'protocol')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
