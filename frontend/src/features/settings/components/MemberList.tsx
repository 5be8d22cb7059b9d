import { searchMembers } from '@tankside/domain/members';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ROLE_LABELS } from '@/components/lab';
import { InitialsDisc, ListRow, NoMatchesView, Pill, RecordList, SearchBox } from '@/components/ui';
import { useCurrentUser, useLabQuery } from '@/hooks';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils';

import { ROLE_TONES } from '../services/roleText';

interface MemberListProps {
  footer: ReactElement | null;
  onOpen: (userId: string) => void;
}

export function MemberList({ footer, onOpen }: MemberListProps) {
  const currentUser = useCurrentUser();
  const [query, setQuery] = useState('');
  const members = useLabQuery(searchMembers, query);
  return (
    <>
      <SearchBox label="Search by name or email" value={query} onChange={setQuery} />
      <RecordList
        data={members}
        keyExtractor={(member) => member.id}
        ListEmptyComponent={<NoMatchesView />}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item: { id, displayName, email, role, active } }) => (
          <ListRow
            variant="card"
            leading={<InitialsDisc name={displayName} />}
            title={displayName}
            subtitle={joinDetails(id === currentUser.id && 'You', email)}
            query={query}
            trailing={
              active ? (
                <Pill label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />
              ) : (
                <Pill label="Deactivated" tone="warning" />
              )
            }
            onPress={() => onOpen(id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
});
