import type { WaterSystem } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { useState } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, EmptyView, type Action } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';

import { WaterSystemList } from '../components/WaterSystemList';
import { WaterSystemSheet } from '../components/WaterSystemSheet';

const EXPLANATION = 'Racks that share their water form a system. One reading then covers them all.';

export function WaterSystemsScreen() {
  const hasSystems = useLabState().waterSystem.getAll().length > 0;
  const canEdit = canManageFacility(useCurrentUser());
  const [editor, setEditor] = useState<{ system?: WaterSystem }>();

  const addAction: Action = {
    label: 'Add water system',
    icon: 'add',
    onPress: () => setEditor({}),
  };
  const explanation = canEdit ? EXPLANATION : `${EXPLANATION} Only a manager can change systems.`;

  return (
    <Page
      title="Water systems"
      layout="fixed"
      isNarrow
      footer={canEdit && hasSystems && <ActionButton {...addAction} />}
    >
      {hasSystems ? (
        <WaterSystemList
          explanation={explanation}
          onEdit={canEdit ? (system) => setEditor({ system }) : undefined}
        />
      ) : (
        <EmptyView
          icon="git-network-outline"
          title="No water systems"
          message={explanation}
          action={canEdit && addAction}
        />
      )}
      {editor && <WaterSystemSheet system={editor.system} onClose={() => setEditor(undefined)} />}
    </Page>
  );
}
