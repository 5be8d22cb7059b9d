import { createCrossSearch, getCrossStage, listCrosses } from '@tankside/domain/crosses';
import type { Cross } from '@tankside/domain/model';
import { useMemo, useState } from 'react';

import { formatStockName } from '@/components/lab';
import { RecordListPage } from '@/components/layout';
import { EmptyView, SegmentPicker, type Action } from '@/components/ui';
import {
  useCurrentUser,
  useDoubleTapGuard,
  useLab,
  useLabQuery,
  useLabState,
  useToday,
} from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { formatNumber } from '@/utils';

import { CrossCard } from '../components/CrossCard';
import { CrossDetail } from '../components/CrossDetail';
import { CrossSheet } from '../components/CrossSheet';
import { STAGE_LABELS } from '../services/crossText';

export function CrossesScreen({ route, navigation }: ScreenProps<'Crosses'>) {
  const stockId = route.params?.stockId;
  const state = useLabState();
  const today = useToday();
  const user = useCurrentUser();
  const hasMembers = useLab().mode === 'server';
  const tapGuard = useDoubleTapGuard();
  const [createdBy, setCreatedBy] = useState<string>();
  // Held here, since the list reuses its rows for other crosses.
  const [editedCrossId, setEditedCrossId] = useState<string>();
  const { crosses, dueCount } = useMemo(
    () => listCrosses(state, today, { stockId, createdBy }),
    [state, today, stockId, createdBy],
  );

  const searchCrosses = useLabQuery(createCrossSearch, crosses);
  const stock = state.stock.get(stockId);
  const editedCross = state.cross.get(editedCrossId);
  const dueText = `${dueCount === 0 ? 'Nothing' : formatNumber(dueCount)} due today`;
  const addAction: Action = {
    label: 'New cross',
    icon: 'add',
    onPress: () => navigation.navigate('NewCross'),
  };
  const creatorChoices = [
    { value: undefined, label: 'Everyone' },
    { value: user.id, label: 'Mine' },
  ];
  return (
    <>
      <RecordListPage<Cross>
        title="Crosses"
        subtitle={stock ? formatStockName(state, stock) : dueText}
        addAction={addAction}
        searchLabel="Search crosses"
        searchPlaceholder="Strain, stock or tank label"
        filters={
          hasMembers && (
            <SegmentPicker
              label="Set up by"
              choices={creatorChoices}
              value={createdBy}
              onChange={setCreatedBy}
            />
          )
        }
        listItems={searchCrosses}
        getSectionLabel={(cross) => STAGE_LABELS[getCrossStage(state, cross, today)]}
        renderRow={(cross, rowProps) => (
          <CrossCard
            {...rowProps}
            cross={cross}
            tapGuard={tapGuard}
            onRecordEggs={() => setEditedCrossId(cross.id)}
          />
        )}
        renderPane={(cross) => <CrossDetail cross={cross} />}
        onOpen={({ id }) => navigation.navigate('CrossDetail', { crossId: id })}
        emptyView={
          state.cross.getAll().length === 0 && (
            <EmptyView
              icon="male-female-outline"
              title="No crosses yet"
              message="Scan the parents’ tanks to set one up, then record the eggs the next morning."
              action={addAction}
            />
          )
        }
      />
      {editedCross && (
        <CrossSheet
          cross={editedCross}
          initialOutcome="eggs"
          onClose={() => setEditedCrossId(undefined)}
        />
      )}
    </>
  );
}
