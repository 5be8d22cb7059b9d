import { countActiveMembers, renameLab } from '@tankside/domain/members';
import { canManageFacility, canManageMembers } from '@tankside/domain/permissions';
import { useState } from 'react';

import { ListRow } from '@/components/ui';
import { useCurrentUser, useLab, useLabQuery, useRunCommand } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils';

import { formatTimeZone } from '../services/timeZones';
import { NameSheet } from './NameSheet';
import { SettingsGroup } from './SettingsGroup';
import { TimeZoneSheet } from './TimeZoneSheet';

export function LabGroup() {
  const lab = useLab();
  const user = useCurrentUser();
  const memberCount = useLabQuery(countActiveMembers);
  const navigation = useLabNavigation();
  const runCommand = useRunCommand();
  const [openSheet, setOpenSheet] = useState<'name' | 'timeZone' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isManager = canManageFacility(user);

  return (
    <>
      <SettingsGroup title="Lab" footnote={!isManager && 'A manager can change these.'}>
        <ListRow
          icon="business-outline"
          title="Lab name"
          subtitle={lab.name}
          onPress={isManager ? () => setOpenSheet('name') : undefined}
        />
        <ListRow
          icon="globe-outline"
          title="Time zone"
          subtitle={formatTimeZone(lab.timeZone)}
          onPress={isManager ? () => setOpenSheet('timeZone') : undefined}
        />
        {lab.mode === 'server' && canManageMembers(user) && (
          <ListRow
            icon="people-outline"
            title="Members and roles"
            subtitle={formatCount(memberCount, 'active member')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
      </SettingsGroup>
      {openSheet === 'name' && (
        <NameSheet
          title="Lab name"
          hint="Shown on reports and in invitations."
          currentName={lab.name}
          saveName={(name) => runCommand(renameLab, { name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'timeZone' && <TimeZoneSheet onClose={closeSheet} />}
    </>
  );
}
