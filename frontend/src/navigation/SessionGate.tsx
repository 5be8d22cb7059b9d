import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { SyncAnnouncement } from '@/components/layout';
import { EmptyView, useFeedback } from '@/components/ui';
import {
  FirstSyncScreen,
  LaunchScreen,
  SoloUploadOutcomeSheet,
  WelcomeNavigator,
} from '@/features/auth';
import { StorageErrorScreen } from '@/features/backup';
import { useAppDispatch, useAppSelector, useLab } from '@/hooks';
import { selectSessionStatus, warmUpLab } from '@/store';

import { LabNavigator } from './LabNavigator';

/** Shows the lab once it is open, and what stands in the way until then. */
export function SessionGate() {
  const status = useAppSelector(selectSessionStatus);
  const { hideSnackbar } = useFeedback();
  useEffect(() => {
    // Its Undo belongs to the user who has left.
    if (status === 'signedOut') hideSnackbar();
  }, [status, hideSnackbar]);
  const hasGreenHeader = status !== 'storageError' && status !== 'newerFormat';
  return (
    <>
      {hasGreenHeader && <StatusBar style="light" />}
      <SessionScreen status={status} />
    </>
  );
}

function SessionScreen({ status }: { status: ReturnType<typeof selectSessionStatus> }) {
  switch (status) {
    case 'loading':
      return <LaunchScreen />;
    case 'signedOut':
      return <WelcomeNavigator />;
    case 'firstSync':
      return <FirstSyncScreen />;
    case 'ready':
      return <OpenLab />;
    case 'storageError':
      return <StorageErrorScreen />;
    case 'newerFormat':
      return (
        <EmptyView
          icon="arrow-up-circle-outline"
          tone="info"
          title="Update Tankside"
          message="The records on this device were saved by a newer version. They are untouched, and will open once you update the app."
        />
      );
  }
}

/** Connecting a solo lab to a server resets the navigation, whose screens name solo records. */
function OpenLab() {
  const { id: labId, mode } = useLab();
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(warmUpLab()), [dispatch, labId]);
  return (
    <>
      <LabNavigator key={mode} />
      <SoloUploadOutcomeSheet />
      <SyncAnnouncement />
    </>
  );
}
