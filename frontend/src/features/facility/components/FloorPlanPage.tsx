import { ROOM_COLUMN_COUNT } from '@tankside/domain/facility';
import { canManageFacility } from '@tankside/domain/permissions';
import { getRackSignatures } from '@tankside/domain/rounds';
import { StyleSheet } from 'react-native';

import { Page, usePageInsets } from '@/components/layout';
import { Column, EmptyView, Grid, RecordList, Row, Typography } from '@/components/ui';
import { WaterAlertNotices } from '@/features/water';
import { useCurrentUser, useLabQuery, useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';
import { formatCount, joinDetails } from '@/utils';

import {
  listFloorPlanRows,
  type FloorPlanCell,
  type FloorPlanRow,
} from '../services/floorPlanRows';
import { FacilityTiles } from './FacilityTiles';
import { AddRackCard, RackCard } from './RackCard';

export function FloorPlanPage() {
  const navigation = useLabNavigation();
  const state = useLabState();
  const isManager = canManageFacility(useCurrentUser());
  const roomCount = state.room.getAll().length;

  return (
    <Page
      title="Floor plan"
      subtitle={joinDetails(
        formatCount(roomCount, 'room'),
        formatCount(state.rack.getAll().length, 'rack'),
      )}
      actions={[
        isManager && {
          label: 'Edit layout',
          icon: 'create-outline',
          onPress: () => navigation.navigate('EditLayout'),
        },
      ]}
      layout="bare"
    >
      {roomCount > 0 ? (
        <FloorPlan canAddRacks={isManager} />
      ) : (
        <EmptyView
          icon="grid-outline"
          title="No racks yet"
          message={
            isManager
              ? 'Add your first rack, or bring in the spreadsheet your lab uses today.'
              : 'A facility manager sets up the rooms and racks.'
          }
          action={
            isManager && {
              label: 'Add rack',
              icon: 'add',
              onPress: () => navigation.navigate('RackForm'),
            }
          }
          secondaryAction={
            isManager && {
              label: 'Import a spreadsheet',
              onPress: () => navigation.navigate('SpreadsheetImport'),
            }
          }
        />
      )}
    </Page>
  );
}

function FloorPlan({ canAddRacks }: { canAddRacks: boolean }) {
  const navigation = useLabNavigation();
  const { horizontalPadding, bottom } = usePageInsets();
  const { isPortraitPhone } = useLayout();
  const columnCount = isPortraitPhone ? 2 : ROOM_COLUMN_COUNT;
  const rows = useLabQuery(listFloorPlanRows, columnCount, canAddRacks);
  const signaturesByRackId = useLabQuery(getRackSignatures, useToday());

  function renderCell({ rack, position, offersNewRack }: FloorPlanCell, index: number) {
    if (rack)
      return <RackCard key={index} rack={rack} isCheckedToday={signaturesByRackId.has(rack.id)} />;
    if (offersNewRack)
      return (
        <AddRackCard
          key={index}
          onPress={() => navigation.navigate('RackForm', { cell: position })}
        />
      );
    return <Column key={index} />;
  }

  function renderRow(row: FloorPlanRow) {
    if (row.kind === 'racks')
      return (
        <Column style={styles.racks}>
          <Grid columnCount={columnCount}>{row.cells.map(renderCell)}</Grid>
        </Column>
      );
    const checkedCount = row.rackIds.filter((rackId) => signaturesByRackId.has(rackId)).length;
    return (
      <Row gap="md" align="baseline" wrap style={styles.roomHeading}>
        <Typography variant="heading" role="heading">
          {row.room.name}
        </Typography>
        <Typography variant="detail" color="muted">
          {joinDetails(
            formatCount(row.rackIds.length, 'rack'),
            row.rackIds.length > 0 && `${checkedCount} checked today`,
          )}
        </Typography>
      </Row>
    );
  }

  return (
    <RecordList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={{ ...horizontalPadding, paddingBottom: spacing.lg + bottom }}
      ListHeaderComponent={
        <Column style={styles.header}>
          <FacilityTiles />
          <WaterAlertNotices />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  roomHeading: { paddingTop: spacing.xs },
  racks: { paddingBottom: spacing.xs },
});
