import { listRacks } from '@tankside/domain/facility';
import type { Rack, WaterSystem } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { listWaterSystemRacks, listWaterSystems } from '@tankside/domain/water';
import { useState } from 'react';

import { Page } from '@/components/layout';
import {
  ActionButton,
  DividedRows,
  EmptyView,
  ListRow,
  Panel,
  Typography,
  type Action,
} from '@/components/ui';
import { useCurrentUser, useLabQuery, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { RackWaterPill } from '../components/RackWaterPill';
import { WaterSystemSheet } from '../components/WaterSystemSheet';

const EXPLANATION = 'Racks that share their water form a system. One reading then covers them all.';

export function WaterSystemsScreen({ navigation }: ScreenProps<'WaterSystems'>) {
  const state = useLabState();
  const systems = useLabQuery(listWaterSystems);
  const separateRacks = useLabQuery(listRacks).filter((rack) => rack.waterSystemId === null);
  const canEdit = canManageFacility(useCurrentUser());
  const [editor, setEditor] = useState<{ system?: WaterSystem }>();

  const addAction: Action = {
    label: 'Add water system',
    icon: 'add',
    onPress: () => setEditor({}),
  };
  const explanation = canEdit ? EXPLANATION : `${EXPLANATION} Only a manager can change systems.`;
  const hasSystems = systems.length > 0;

  function renderRacks(racks: readonly Rack[]) {
    if (racks.length === 0) return <Typography color="muted">No racks yet.</Typography>;
    return (
      <DividedRows>
        {racks.map((rack) => (
          <ListRow
            key={rack.id}
            title={rack.name}
            subtitle={state.room.get(rack.roomId)?.name}
            trailing={<RackWaterPill rackId={rack.id} />}
            onPress={() => navigation.push('WaterQuality', { rackId: rack.id })}
          />
        ))}
      </DividedRows>
    );
  }

  return (
    <Page
      title="Water systems"
      layout={hasSystems ? 'scroll' : 'fixed'}
      isNarrow
      footer={canEdit && hasSystems && <ActionButton {...addAction} />}
    >
      {hasSystems ? (
        <Typography color="secondary">{explanation}</Typography>
      ) : (
        <EmptyView
          icon="git-network-outline"
          title="No water systems"
          message={explanation}
          action={canEdit && addAction}
        />
      )}
      {systems.map((system) => (
        <Panel
          key={system.id}
          title={system.name}
          gap="xs"
          accessory={
            canEdit && (
              <ActionButton
                variant="text"
                icon="create-outline"
                label="Edit"
                accessibilityLabel={`Edit ${system.name}`}
                onPress={() => setEditor({ system })}
              />
            )
          }
        >
          {renderRacks(listWaterSystemRacks(state, system.id))}
        </Panel>
      ))}
      {hasSystems && separateRacks.length > 0 && (
        <Panel title="Racks with their own water" gap="xs">
          {renderRacks(separateRacks)}
        </Panel>
      )}
      {editor && <WaterSystemSheet system={editor.system} onClose={() => setEditor(undefined)} />}
    </Page>
  );
}
