import type { HistoryParams } from '@tankside/domain/api';
import { StyleSheet } from 'react-native';

import { getRecordTypeNoun } from '@/components/lab';
import {
  ActionButton,
  Column,
  EmptyView,
  FailureView,
  LoadingView,
  Notice,
  RecordList,
} from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { selectSyncErrorCode } from '@/store';
import { spacing } from '@/theme';

import { RevisionCard } from './RevisionCard';
import { useRevisions } from './useRevisions';

export function RevisionList({ recordType, recordId }: HistoryParams) {
  const { revisions, hasNextPage, isLoading, errorCode, loadNextPage } = useRevisions({
    recordType,
    recordId,
  });
  const isOffline = useAppSelector((state) => selectSyncErrorCode(state) !== null);

  if (revisions.length > 0) {
    return (
      <RecordList
        data={revisions}
        keyExtractor={(revision) => revision.changeSetId}
        renderItem={({ item }) => <RevisionCard recordType={recordType} revision={item} />}
        // The cards may hold no control, and a keyboard must still be able to scroll them.
        tabIndex={0}
        ListFooterComponent={
          hasNextPage ? (
            <Column style={styles.footer}>
              {errorCode && <Notice tone="error" message="Could not load the older changes." />}
              <ActionButton
                variant="secondary"
                label="Show older changes"
                isBusy={isLoading}
                onPress={loadNextPage}
              />
            </Column>
          ) : null
        }
      />
    );
  }
  // Without a signal the request only fails at its timeout, which is too long to show a spinner.
  if (errorCode === 'serverUnreachable' || (isLoading && isOffline)) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="warning"
        title="Change history needs the server"
        message="It is kept on the lab server, and loads as soon as this device is back online."
        secondaryAction={{ label: 'Try again', isBusy: isLoading, onPress: loadNextPage }}
      />
    );
  }
  if (isLoading) return <LoadingView label="Loading the changes…" />;
  if (errorCode) {
    return (
      <FailureView
        title="Could not load the change history"
        message="Your records are not affected."
        onRetry={loadNextPage}
      />
    );
  }
  return (
    <EmptyView
      icon="time-outline"
      title="No changes recorded"
      message={`When someone edits this ${getRecordTypeNoun(recordType)}, you will see here what changed and when.`}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
