import { canManageFacility } from '@tankside/domain/permissions';

import { Page } from '@/components/layout';
import { Column, Row } from '@/components/ui';
import { useCurrentUser, useLab } from '@/hooks';
import { useLayout } from '@/theme';

import { AccountGroup } from '../components/AccountGroup';
import { DataGroup, FacilityGroup } from '../components/LinkGroups';
import { LabGroup } from '../components/LabGroup';
import { ProfilePanel } from '../components/ProfilePanel';
import { ServerGroup, SoloServerGroup } from '../components/ServerGroup';

export function SettingsScreen() {
  const lab = useLab();
  const isManager = canManageFacility(useCurrentUser());
  const { isWide } = useLayout();

  const deviceGroups = (
    <>
      <ProfilePanel />
      <AccountGroup />
      {lab.mode === 'solo' ? <SoloServerGroup /> : <ServerGroup />}
    </>
  );
  const labGroups = (
    <>
      <LabGroup />
      <FacilityGroup />
      {isManager && <DataGroup />}
    </>
  );

  return (
    <Page title="Settings" subtitle={lab.name} isNarrow={!isWide}>
      {isWide ? (
        <Row gap="xl" align="flex-start">
          <Column gap="xl" fill>
            {deviceGroups}
          </Column>
          <Column gap="xl" fill>
            {labGroups}
          </Column>
        </Row>
      ) : (
        <Column gap="xl">
          {deviceGroups}
          {labGroups}
        </Column>
      )}
    </Page>
  );
}
