import { editMember } from '@tankside/domain/members';
import { useState } from 'react';

import { ListRow } from '@/components/ui';
import { useCurrentUser, useLab, useRunCommand } from '@/hooks';

import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { SettingsGroup } from './SettingsGroup';

export function AccountGroup() {
  const user = useCurrentUser();
  const hasServer = useLab().mode === 'server';
  const runCommand = useRunCommand();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title={hasServer ? 'Account' : 'Profile'}>
        <ListRow
          icon="person-outline"
          title="Your name"
          subtitle={user.displayName}
          onPress={() => setOpenSheet('name')}
        />
        {hasServer && (
          <ListRow
            icon="key-outline"
            title="Change password"
            onPress={() => setOpenSheet('password')}
          />
        )}
      </SettingsGroup>
      {openSheet === 'name' && (
        <NameSheet
          title="Your name"
          hint="Shown on your stocks and on everything you log."
          currentName={user.displayName}
          saveName={(displayName) => runCommand(editMember, { userId: user.id, displayName })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
