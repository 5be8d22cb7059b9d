import { ListRow } from '@/components/ui';
import { useLab } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { SettingsGroup } from './SettingsGroup';

export function FacilityGroup() {
  const navigation = useLabNavigation();
  const hasServer = useLab().mode === 'server';
  return (
    <SettingsGroup title="Facility">
      <ListRow
        icon="options-outline"
        title="Water ranges"
        subtitle="When a reading raises an alert"
        onPress={() => navigation.navigate('WaterRanges')}
      />
      {hasServer && (
        <ListRow
          icon="water-outline"
          title="Water systems"
          subtitle="Racks that share their water"
          onPress={() => navigation.navigate('WaterSystems')}
        />
      )}
      <ListRow
        icon="notifications-outline"
        title="Warning thresholds"
        subtitle="Ages, density and repeated deaths"
        onPress={() => navigation.navigate('WarningThresholds')}
      />
    </SettingsGroup>
  );
}

export function DataGroup() {
  const navigation = useLabNavigation();
  const isSolo = useLab().mode === 'solo';
  return (
    <SettingsGroup title="Data">
      <ListRow
        icon="document-attach-outline"
        title="Import a spreadsheet"
        subtitle="Stocks and tanks from Excel or CSV"
        onPress={() => navigation.navigate('SpreadsheetImport')}
      />
      <ListRow
        icon="archive-outline"
        title="Backup and export"
        subtitle={
          isSolo ? 'Save or restore a copy of your records' : 'Save a copy of the lab’s records'
        }
        onPress={() => navigation.navigate('Backup')}
      />
    </SettingsGroup>
  );
}
