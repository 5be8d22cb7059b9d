import type { Tank } from '@tankside/domain/model';
import { canEditTank } from '@tankside/domain/permissions';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatTankName } from '@/components/lab';
import { ActionButton, MenuSheet, Row, type MenuAction } from '@/components/ui';
import { useCurrentUser, useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { HealthEventSheet } from './HealthEventSheet';
import { MoveFishSheet } from './MoveFishSheet';
import { MoveTankSheet } from './MoveTankSheet';
import { RecountSheet } from './RecountSheet';
import { RelabelSheet } from './RelabelSheet';
import { ResizeTankSheet } from './ResizeTankSheet';
import { useTankCommands } from './useTankCommands';

type SheetName =
  | 'death'
  | 'sickness'
  | 'moveFish'
  | 'recount'
  | 'labelMenu'
  | 'moreMenu'
  | 'relabel'
  | 'moveTank'
  | 'resize';

/** The buttons of Tank Detail, and the sheets that they open. */
export function TankActions({ tank }: { tank: Tank }) {
  const navigation = useLabNavigation();
  const canEdit = useLabQuery(canEditTank, useCurrentUser(), tank);
  const { changeQuarantine, confirmRetirement } = useTankCommands(tank, canEdit);
  // A sheet keeps the stock that it was opened for, even if a sync changes the tank.
  const [sheet, setSheet] = useState<{ name: SheetName; stockId: string | null }>();

  const openSheet = (name: SheetName) => setSheet({ name, stockId: tank.stockId });
  const onClose = () => setSheet(undefined);
  const hasFish = tank.stockId !== null;
  const isQuarantined = tank.state === 'quarantine';
  const location = sheet?.stockId ? { tankId: tank.id, stockId: sheet.stockId } : undefined;

  const labelActions: (MenuAction | false)[] = [
    tank.labelCode !== null && {
      label: 'Print label',
      icon: 'print-outline',
      onPress: () => navigation.navigate('PrintLabels', { tankIds: [tank.id] }),
    },
    { label: 'Reassign label', icon: 'pricetag-outline', onPress: () => openSheet('relabel') },
  ];
  const moreActions: (MenuAction | false)[] = [
    hasFish && {
      label: 'Recount',
      icon: 'calculator-outline',
      onPress: () => openSheet('recount'),
    },
    hasFish && {
      label: 'Set up a cross',
      icon: 'male-female-outline',
      onPress: () => navigation.navigate('NewCross', { femaleTankId: tank.id }),
    },
    !isQuarantined && {
      label: 'Start quarantine',
      icon: 'warning-outline',
      onPress: () => changeQuarantine(true),
    },
    isQuarantined &&
      canEdit && {
        label: 'End quarantine',
        icon: 'checkmark-circle-outline',
        onPress: () => changeQuarantine(false),
      },
    canEdit && {
      label: tank.rackId === null ? 'Place tank' : 'Move or swap tank',
      icon: 'move-outline',
      onPress: () => openSheet('moveTank'),
    },
    canEdit && { label: 'Change size', icon: 'resize-outline', onPress: () => openSheet('resize') },
    {
      label: 'Change history',
      icon: 'time-outline',
      onPress: () =>
        navigation.navigate('ChangeHistory', { recordType: 'tank', recordId: tank.id }),
    },
    canEdit && {
      label: 'Retire tank',
      icon: 'archive-outline',
      isDestructive: true,
      onPress: confirmRetirement,
    },
  ];

  return (
    <Row wrap>
      {hasFish && (
        <Row wrap style={styles.group}>
          <ActionButton
            fill
            label="Log death"
            icon="remove-circle-outline"
            onPress={() => openSheet('death')}
          />
          <ActionButton
            fill
            variant="secondary"
            label="Log sickness"
            icon="medkit-outline"
            onPress={() => openSheet('sickness')}
          />
        </Row>
      )}
      <Row wrap style={styles.group}>
        {hasFish && canEdit && (
          <ActionButton
            fill
            variant="secondary"
            label="Split / move"
            onPress={() => openSheet('moveFish')}
          />
        )}
        <ActionButton
          fill
          variant="secondary"
          label="Label"
          onPress={() => openSheet('labelMenu')}
        />
        <ActionButton
          fill
          variant="secondary"
          label="More"
          icon="ellipsis-horizontal"
          onPress={() => openSheet('moreMenu')}
        />
      </Row>

      {location && (sheet?.name === 'death' || sheet?.name === 'sickness') && (
        <HealthEventSheet kind={sheet.name} location={location} onClose={onClose} />
      )}
      {location && sheet?.name === 'moveFish' && (
        <MoveFishSheet location={location} onClose={onClose} />
      )}
      {location && sheet?.name === 'recount' && (
        <RecountSheet location={location} onClose={onClose} />
      )}
      {sheet?.name === 'labelMenu' && (
        <MenuSheet
          title="Label"
          subtitle={tank.labelCode ?? 'This tank has no label'}
          actions={labelActions}
          onClose={onClose}
        />
      )}
      {sheet?.name === 'moreMenu' && (
        <MenuSheet title={formatTankName(tank)} actions={moreActions} onClose={onClose} />
      )}
      {sheet?.name === 'relabel' && <RelabelSheet tank={tank} onClose={onClose} />}
      {sheet?.name === 'moveTank' && <MoveTankSheet tank={tank} onClose={onClose} />}
      {sheet?.name === 'resize' && <ResizeTankSheet tank={tank} onClose={onClose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  /** The two groups share one line where they fit, as on a phone in landscape. */
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 304 },
});
