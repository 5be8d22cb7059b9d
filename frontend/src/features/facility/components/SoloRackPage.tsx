import { listRacks } from '@tankside/domain/facility';
import { useState } from 'react';

import { Page } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { RackPage, type RackSelection } from './RackPage';

export function SoloRackPage() {
  const navigation = useLabNavigation();
  const [rack] = useLabQuery(listRacks);
  const [selection, setSelection] = useState<RackSelection>({});
  if (rack) return <RackPage rack={rack} selection={selection} onChangeSelection={setSelection} />;
  return (
    <Page title="Your rack" subtitle="Stored on this device" layout="fixed">
      <EmptyView
        icon="grid-outline"
        title="Set up your rack"
        message="Choose its layout, and every tank gets its place on screen, just as in the fish room."
        action={{ label: 'Add rack', icon: 'add', onPress: () => navigation.navigate('RackForm') }}
      />
    </Page>
  );
}
