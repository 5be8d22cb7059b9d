import { useState } from 'react';

import { Page, SplitView } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useServerAddress } from '@/features/auth';
import { useLayout } from '@/theme';

import { ChangeList } from '../components/ChangeList';
import { ChangeView } from '../components/ChangeView';
import { SyncNowButton, SyncSummaryPanel } from '../components/SyncSummaryPanel';
import { getChangeKey } from '../services/listedChange';
import { useChangeList } from '../services/useChangeList';

export function SyncStatusScreen() {
  const { state, sections } = useChangeList();
  const serverAddress = useServerAddress();
  const { isPhone, isWide } = useLayout();
  const [selectedKey, setSelectedKey] = useState<string>();

  const changes = sections.flatMap((section) => section.changes);
  const defaultChange = isWide ? changes[0] : undefined;
  const openChange =
    changes.find((change) => getChangeKey(change) === selectedKey) ?? defaultChange;
  const openKey = openChange && getChangeKey(openChange);
  const changeView = openChange && (
    <ChangeView
      key={openKey}
      state={state}
      change={openChange}
      onClose={() => setSelectedKey(undefined)}
    />
  );

  return (
    <Page
      title="Sync status"
      subtitle={serverAddress}
      layout="fixed"
      footer={isPhone && <SyncNowButton />}
    >
      {changes.length === 0 ? (
        <>
          <SyncSummaryPanel />
          <EmptyView
            icon="checkmark-done-outline"
            title="Nothing is waiting"
            message="The lab server has every change made on this device. Offline work is listed here until it is sent."
          />
        </>
      ) : (
        <SplitView pane={isWide && changeView}>
          <ChangeList
            state={state}
            sections={sections}
            header={<SyncSummaryPanel />}
            selectedKey={openKey}
            onSelect={setSelectedKey}
          />
        </SplitView>
      )}
      {!isWide && changeView}
    </Page>
  );
}
