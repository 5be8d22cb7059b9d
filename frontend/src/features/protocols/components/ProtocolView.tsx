import { countLiveFish } from '@tankside/domain/animalCare';
import type { Protocol } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { getProtocolUsage, isProtocolExpired } from '@tankside/domain/protocols';
import { ScrollView } from 'react-native';

import { usePageInsets } from '@/components/layout';
import { Column, ListRow, Notice, Panel, Typography } from '@/components/ui';
import { ExperimentsPanel } from '@/features/experiments';
import { useCurrentUser, useLabCalendar, useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatFishCount, formatTimestamp, joinDetails } from '@/utils';

import { MarkdownView } from './MarkdownView';
import { PdfReader } from './PdfReader';
import { UsageCard } from './UsageCard';

/** The reader, on its own screen or in a detail pane. It fills its parent. */
export function ProtocolView({ protocol }: { protocol: Protocol }) {
  const state = useLabState();
  const calendar = useLabCalendar();
  const navigation = useLabNavigation();
  const { verticalPadding } = usePageInsets();
  const { id: protocolId, body, fileRef } = protocol;
  const isAnimalProtocol = protocol.kind === 'animalProtocol';

  if (fileRef !== null && !body && !isAnimalProtocol)
    return <PdfReader key={fileRef} fileRef={fileRef} />;

  return (
    <ScrollView
      style={{ marginBottom: -verticalPadding }}
      contentContainerStyle={{ paddingBottom: verticalPadding }}
    >
      <Column>
        {isAnimalProtocol && <UsageSection protocol={protocol} />}
        {fileRef !== null && (
          <ListRow
            variant="card"
            icon="document-attach-outline"
            title={protocol.fileName || 'PDF'}
            subtitle="Open the PDF"
            onPress={() => navigation.navigate('ProtocolPdf', { protocolId })}
          />
        )}
        {body ? (
          <Panel>
            <MarkdownView markdown={body} />
          </Panel>
        ) : null}
        {!body && fileRef === null && (
          <Panel>
            <Typography color="muted">
              No text or PDF yet. A manager can add them with Edit.
            </Typography>
          </Panel>
        )}
        {isAnimalProtocol && <ExperimentsPanel protocolId={protocolId} />}
        <ListRow
          variant="card"
          icon="time-outline"
          tone="neutral"
          title="Change history"
          subtitle={joinDetails(
            state.user.get(protocol.updatedBy)?.displayName,
            formatTimestamp(protocol.updatedAt, calendar),
          )}
          onPress={() =>
            navigation.navigate('ChangeHistory', { recordType: 'protocol', recordId: protocolId })
          }
        />
      </Column>
    </ScrollView>
  );
}

function UsageSection({ protocol }: { protocol: Protocol }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const canMove = canManageFacility(useCurrentUser());
  const isExpired = isProtocolExpired(protocol, useToday());
  const liveCount = countLiveFish(state, protocol.id);
  const moveAction = {
    label: 'Move to protocol',
    onPress: () => navigation.navigate('MoveToProtocol', { sourceProtocolId: protocol.id }),
  };

  return (
    <>
      {isExpired && liveCount > 0 && (
        <Notice
          tone="warning"
          message={`This protocol has expired with ${formatFishCount(liveCount)} alive.`}
          action={canMove ? moveAction : undefined}
        />
      )}
      <UsageCard protocol={protocol} usage={{ ...getProtocolUsage(state, protocol), liveCount }} />
    </>
  );
}
