import { isItemOfUser, listAttentionItems } from '@tankside/domain/attention';
import { canManageFacility } from '@tankside/domain/permissions';
import { listUnpositionedTanks } from '@tankside/domain/tanks';
import { useState } from 'react';

import { FilterChip } from '@/components/form';
import { Page } from '@/components/layout';
import { ChoiceChip, EmptyView, Notice, Row } from '@/components/ui';
import { useCurrentUser, useLab, useLabQuery, useLabState, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils';

import { AttentionList } from '../components/AttentionList';
import { groupItems } from '../services/groupItems';

export function NeedsAttentionScreen({ navigation }: ScreenProps<'NeedsAttention'>) {
  const state = useLabState();
  const user = useCurrentUser();
  const isShared = useLab().mode === 'server';
  const allItems = useLabQuery(listAttentionItems, useToday());
  const [isMineOnly, setIsMineOnly] = useState(false);
  const [groupTitle, setGroupTitle] = useState<string | null>(null);

  const groups = groupItems(
    isMineOnly ? allItems.filter((item) => isItemOfUser(state, item, user.id)) : allItems,
  );
  const selectedGroup = groups.find((group) => group.title === groupTitle);
  const unpositionedCount = listUnpositionedTanks(state).length;
  const isManager = canManageFacility(user);

  return (
    <Page
      title="Needs attention"
      subtitle={allItems.length === 0 ? 'All clear' : formatCount(allItems.length, 'item')}
      actions={[
        isManager && {
          label: 'Thresholds',
          icon: 'options-outline',
          onPress: () => navigation.navigate('WarningThresholds'),
        },
      ]}
      layout="fixed"
      isNarrow
    >
      {allItems.length > 0 && (
        <Row wrap>
          {isShared && (
            <ChoiceChip
              label="Mine"
              icon="person-outline"
              isSelected={isMineOnly}
              onPress={() => setIsMineOnly(!isMineOnly)}
            />
          )}
          <FilterChip
            label="Kind"
            noFilterLabel="Every kind"
            choices={groups.map(({ title, items }) => ({
              value: title,
              label: title,
              description: formatCount(items.length, 'item'),
            }))}
            value={groupTitle}
            onChange={setGroupTitle}
          />
        </Row>
      )}
      {isManager && unpositionedCount > 1 && (
        <Notice
          tone="info"
          message={`${formatCount(unpositionedCount, 'tank')} are not on a rack.`}
          action={{ label: 'Place them all', onPress: () => navigation.navigate('PlaceTanks') }}
        />
      )}
      {groups.length === 0 ? (
        <EmptyView
          icon="checkmark-done"
          title={isMineOnly ? 'Nothing of yours needs attention' : 'Nothing needs attention'}
          message="Water alerts, ageing stocks, crowded tanks and conflicting entries will show up here."
          secondaryAction={
            allItems.length > 0 && { label: 'Show everyone’s', onPress: () => setIsMineOnly(false) }
          }
        />
      ) : (
        <AttentionList groups={selectedGroup ? [selectedGroup] : groups} />
      )}
    </Page>
  );
}
