import { EmptyView } from '@/components/ui';
import { useLabNavigation } from '@/navigation/routes';

import { Page } from './Page';

/** Replaces a screen whose record was deleted, usually on another device. */
export function MissingRecordPage({ recordName }: { recordName: string }) {
  const navigation = useLabNavigation();
  return (
    <Page title={recordName} layout="fixed">
      <EmptyView
        icon="trash-outline"
        tone="neutral"
        title={`This ${recordName.toLowerCase()} was deleted`}
        message="It is no longer in the lab’s records."
        secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Page>
  );
}
