import type { ProtocolStats } from '@tankside/domain/api';
import { memo } from 'react';

import { DeathChart } from './DeathChart';
import { DeathTable } from './DeathTable';
import { ProtocolCards } from './ProtocolCards';

/** Memoized: the screen stays mounted behind others, and renders as each save there syncs. */
export const StatsOverview = memo(function StatsOverview({ stats }: { stats: ProtocolStats }) {
  return (
    <>
      <ProtocolCards stats={stats} />
      <DeathChart stats={stats} />
      <DeathTable stats={stats} />
    </>
  );
});
