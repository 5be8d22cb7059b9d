import type { Protocol } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { getProtocolUsage, listProtocols, searchProtocols } from '@tankside/domain/protocols';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { FilterChip, listChoices } from '@/components/form';
import { DetailPane, Page, SplitView } from '@/components/layout';
import {
  Column,
  EmptyView,
  ListRow,
  NoMatchesView,
  Pill,
  RecordList,
  Row,
  SearchBox,
  type ListRowProps,
} from '@/components/ui';
import { useCurrentUser, useLabQuery, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount, joinDetails } from '@/utils';

import { ProtocolView } from '../components/ProtocolView';
import { useProtocolActions } from '../components/useProtocolActions';
import {
  formatValidity,
  getStatusPill,
  KIND_APPEARANCES,
  KIND_LABELS,
} from '../services/protocolText';

const READER_WIDTH_RATIO = 0.46;

export function ProtocolsScreen({ navigation }: ScreenProps<'Protocols'>) {
  const protocols = useLabQuery(listProtocols);
  const canCreate = canManageFacility(useCurrentUser());
  const { isWide } = useLayout();
  const { width } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<Protocol['kind'] | null>(null);
  const [selectedId, setSelectedId] = useState<string>();

  const matches = searchProtocols(protocols, query).filter(
    (protocol) => kind === null || protocol.kind === kind,
  );
  const selected = matches.find((protocol) => protocol.id === selectedId) ?? matches[0];
  const createAction =
    canCreate &&
    ({
      label: 'New document',
      icon: 'add',
      onPress: () => navigation.navigate('ProtocolForm', { kind: kind ?? undefined }),
    } as const);

  function openProtocol(protocolId: string) {
    if (isWide) setSelectedId(protocolId);
    else navigation.navigate('ProtocolDetail', { protocolId });
  }

  return (
    <Page
      title="Protocols & SOPs"
      subtitle={formatCount(protocols.length, 'document')}
      layout="fixed"
      actions={[createAction]}
    >
      {protocols.length === 0 ? (
        <EmptyView
          icon="book-outline"
          title="No documents yet"
          message={
            canCreate
              ? 'Add an animal protocol, attach a PDF, or start an SOP from a template.'
              : 'A facility manager adds the lab’s protocols and SOPs here.'
          }
          action={createAction && { ...createAction, label: 'Add a document' }}
        />
      ) : (
        <SplitView
          paneWidth={width * READER_WIDTH_RATIO}
          pane={
            selected ? (
              <ProtocolPane key={selected.id} protocol={selected} />
            ) : (
              <EmptyView
                icon="book-outline"
                tone="neutral"
                title="No document open"
                message="Choose one from the list."
              />
            )
          }
        >
          <Row>
            <Column fill>
              <SearchBox label="Search documents" value={query} onChange={setQuery} />
            </Column>
            <FilterChip
              label="Kind"
              noFilterLabel="All kinds"
              choices={listChoices(KIND_LABELS)}
              value={kind}
              onChange={setKind}
            />
          </Row>
          {matches.length === 0 ? (
            <NoMatchesView />
          ) : (
            <RecordList
              data={matches}
              keyExtractor={(protocol) => protocol.id}
              renderItem={({ item }) => (
                <ProtocolRow
                  protocol={item}
                  query={query}
                  isSelected={isWide && item === selected}
                  onPress={() => openProtocol(item.id)}
                />
              )}
            />
          )}
        </SplitView>
      )}
    </Page>
  );
}

type ProtocolRowProps = { protocol: Protocol } & Pick<
  ListRowProps,
  'query' | 'isSelected' | 'onPress'
>;

function ProtocolRow({ protocol, ...rowProps }: ProtocolRowProps) {
  const usage = useLabQuery(getProtocolUsage, protocol);
  const today = useToday();
  const { kind, fileRef } = protocol;
  return (
    <ListRow
      {...rowProps}
      {...KIND_APPEARANCES[kind]}
      variant="card"
      title={protocol.title}
      subtitle={joinDetails(
        kind === 'animalProtocol' ? formatValidity(protocol, today) : KIND_LABELS[kind],
        fileRef !== null && 'PDF',
      )}
      trailing={
        usage.usedPercentage !== null && (
          <Pill {...getStatusPill(protocol, usage, today)} label={`${usage.usedPercentage}%`} />
        )
      }
    />
  );
}

function ProtocolPane({ protocol }: { protocol: Protocol }) {
  return (
    <DetailPane
      title={protocol.title}
      subtitle={KIND_LABELS[protocol.kind]}
      {...useProtocolActions(protocol)}
    >
      <ProtocolView protocol={protocol} />
    </DetailPane>
  );
}
