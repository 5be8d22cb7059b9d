import { searchMembers } from '@tankside/domain/members';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PageList } from '@/components/layout';
import { InitialsDisc, ListRow, NoMatchesView, Row, SearchBox } from '@/components/ui';
import { useCurrentUser, useLabQuery } from '@/hooks';
import { spacing, useLayout } from '@/theme';
import { joinDetails } from '@/utils';

import { RolePill } from './RolePill';

interface MemberListProps {
  footer: ReactElement | null;
  onOpen: (userId: string) => void;
}

export function MemberList({ footer, onOpen }: MemberListProps) {
  const currentUser = useCurrentUser();
  const { isPhone } = useLayout();
  const [query, setQuery] = useState('');
  const members = useLabQuery(searchMembers, query);
  return (
    <>
      <SearchBox label="Search by name or email" value={query} onChange={setQuery} />
      <PageList
        data={members}
        keyExtractor={(member) => member.id}
        ListEmptyComponent={<NoMatchesView />}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item: member }) => (
          <ListRow
            variant="card"
            leading={<InitialsDisc name={member.displayName} />}
            title={member.displayName}
            subtitle={joinDetails(member.id === currentUser.id && 'You', member.email)}
            query={query}
            trailing={!isPhone && <RolePill user={member} />}
            footer={
              isPhone && (
                <Row style={styles.pillRow}>
                  <RolePill user={member} />
                </Row>
              )
            }
            onPress={() => onOpen(member.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pillRow: { marginTop: spacing.xs },
  footer: { paddingTop: spacing.lg },
});
