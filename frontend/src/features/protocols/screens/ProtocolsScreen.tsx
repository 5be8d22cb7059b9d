import type { Protocol } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { getProtocolUsage, listProtocols, searchProtocols } from '@tankside/domain/protocols';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { listChoices } from '@/components/form';
import { PROTOCOL_KIND_LABELS } from '@/components/lab';
import { DetailPane, RecordListPage, type RecordRowProps } from '@/components/layout';
import { EmptyView, ListRow, Pill, SegmentPicker } from '@/components/ui';
import { useCurrentUser, useLabQuery, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount, formatNumber, joinDetails } from '@/utils';

import { ProtocolView } from '../components/ProtocolView';
import { useProtocolActions } from '../components/useProtocolActions';
import { formatValidity, getStatusPill, KIND_APPEARANCES } from '../services/protocolText';

const READER_WIDTH_RATIO = 0.46;
const FILTER_LABELS = {
  all: 'All',
  animalProtocol: 'Animal',
  procedure: 'Procedures',
  SOP: 'SOPs',
};

export function ProtocolsScreen({ navigation }: ScreenProps<'Protocols'>) {
  const protocols = useLabQuery(listProtocols);
  const canCreate = canManageFacility(useCurrentUser());
  const { width } = useWindowDimensions();
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const kind = filter === 'all' ? undefined : filter;
  const addAction = {
    label: 'New document',
    onPress: () => navigation.navigate('ProtocolForm', { kind }),
  };

  return (
    <RecordListPage
      title="Protocols & SOPs"
      subtitle={formatCount(protocols.length, 'document')}
      addAction={canCreate ? addAction : []}
      searchLabel="Search documents"
      searchPlaceholder="Title or text"
      filters={
        <SegmentPicker
          label="Kind"
          choices={listChoices(FILTER_LABELS)}
          value={filter}
          onChange={setFilter}
        />
      }
      listItems={(query) =>
        searchProtocols(protocols, query).filter((protocol) => !kind || protocol.kind === kind)
      }
      renderRow={(protocol, rowProps) => <ProtocolRow protocol={protocol} {...rowProps} />}
      renderPane={(protocol) => <ProtocolPane protocol={protocol} />}
      paneWidth={width * READER_WIDTH_RATIO}
      onOpen={({ id }) => navigation.navigate('ProtocolDetail', { protocolId: id })}
      emptyView={
        protocols.length === 0 && (
          <EmptyView
            icon="book-outline"
            title="No documents yet"
            message={
              canCreate
                ? 'Add an animal protocol, attach a PDF, or start an SOP from a template.'
                : 'A facility manager adds the lab’s protocols and SOPs here.'
            }
            action={canCreate && addAction}
          />
        )
      }
    />
  );
}

function ProtocolRow({ protocol, ...rowProps }: { protocol: Protocol } & RecordRowProps) {
  const usage = useLabQuery(getProtocolUsage, protocol);
  const today = useToday();
  const { kind, fileRef } = protocol;
  return (
    <ListRow
      {...rowProps}
      {...KIND_APPEARANCES[kind]}
      title={protocol.title}
      subtitle={joinDetails(
        kind === 'animalProtocol' ? formatValidity(protocol, today) : PROTOCOL_KIND_LABELS[kind],
        fileRef !== null && 'PDF',
      )}
      hasChevron={false}
      trailing={
        usage.usedPercentage !== null && (
          <Pill
            {...getStatusPill(protocol, usage, today)}
            label={`${formatNumber(usage.usedPercentage)}%`}
          />
        )
      }
    />
  );
}

function ProtocolPane({ protocol }: { protocol: Protocol }) {
  return (
    <DetailPane
      title={protocol.title}
      subtitle={PROTOCOL_KIND_LABELS[protocol.kind]}
      {...useProtocolActions(protocol)}
    >
      <ProtocolView protocol={protocol} />
    </DetailPane>
  );
}
