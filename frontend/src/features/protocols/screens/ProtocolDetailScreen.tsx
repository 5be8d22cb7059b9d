import type { Protocol } from '@tankside/domain/model';

import { PROTOCOL_KIND_LABELS } from '@/components/lab';
import { MissingRecordPage, Page } from '@/components/layout';
import { Typography } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLabNavigation, type ScreenProps } from '@/navigation/routes';

import { ProtocolView } from '../components/ProtocolView';
import { useProtocolActions } from '../components/useProtocolActions';

/** A longer title is set smaller, since it stays in view above the reader. */
const MAX_LARGE_TITLE_LENGTH = 60;

export function ProtocolDetailScreen({ route }: ScreenProps<'ProtocolDetail'>) {
  const protocol = useLabState().protocol.getUndeleted(route.params.protocolId);
  return protocol ? (
    <ProtocolPage protocol={protocol} />
  ) : (
    <MissingRecordPage recordName="Document" />
  );
}

function ProtocolPage({ protocol }: { protocol: Protocol }) {
  const navigation = useLabNavigation();
  const actionProps = useProtocolActions(protocol, () => navigation.goBack());
  return (
    <Page title={PROTOCOL_KIND_LABELS[protocol.kind]} layout="fixed" isNarrow {...actionProps}>
      <Typography
        variant={protocol.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        role="heading"
        style={{ flexShrink: 0 }}
      >
        {protocol.title}
      </Typography>
      <ProtocolView protocol={protocol} />
    </Page>
  );
}
