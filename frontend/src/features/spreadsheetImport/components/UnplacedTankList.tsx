import type { Tank } from '@tankside/domain/model';
import { createSearch } from '@tankside/domain/search';
import { getTankContents } from '@tankside/domain/tanks';
import { useState } from 'react';

import { Column, ListRow, NoMatchesView, RecordList, SearchBox } from '@/components/ui';
import { useLabState } from '@/hooks';
import { formatFishCount, joinDetails } from '@/utils';

const searchTanks = createSearch<Tank>((tank) => [tank.labelCode ?? '']);

interface UnplacedTankListProps {
  tanks: readonly Tank[];
  selectedTank: Tank | undefined;
  onPick: (tank: Tank) => void;
}

/** The tanks without a position. It fills its parent. */
export function UnplacedTankList({ tanks, selectedTank, onPick }: UnplacedTankListProps) {
  const state = useLabState();
  const [query, setQuery] = useState('');
  const matchingTanks = searchTanks(tanks, query);

  function renderTank({ item: tank }: { item: Tank }) {
    const contents = getTankContents(state, tank.id);
    return (
      <ListRow
        variant="card"
        title={tank.labelCode ?? 'Unlabelled tank'}
        subtitle={
          contents
            ? joinDetails(contents.strain.name, formatFishCount(contents.assignment.count))
            : 'Empty'
        }
        isSelected={tank === selectedTank}
        hasChevron={false}
        onPress={() => onPick(tank)}
      />
    );
  }

  return (
    <Column fill>
      <SearchBox label="Find a label" value={query} onChange={setQuery} />
      {matchingTanks.length === 0 ? (
        <NoMatchesView />
      ) : (
        <RecordList data={matchingTanks} keyExtractor={(tank) => tank.id} renderItem={renderTank} />
      )}
    </Column>
  );
}
