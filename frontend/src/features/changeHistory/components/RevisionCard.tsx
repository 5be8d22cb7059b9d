import type { Revision } from '@tankside/domain/api';
import type { RecordType } from '@tankside/domain/model';
import { differenceInHours } from 'date-fns/differenceInHours';

import { formatRecordName } from '@/components/lab';
import {
  Column,
  InitialsDisc,
  Panel,
  Pill,
  Row,
  Typography,
  type PillProps,
} from '@/components/ui';
import { useLabCalendar, useLabState } from '@/hooks';
import { formatTimestamp, joinDetails } from '@/utils';

import { describeFieldChanges } from '../services/describeFieldChanges';
import { FieldChangeRow } from './FieldChangeRow';

const ACTION_PILLS: Record<Revision['action'], PillProps> = {
  created: { label: 'Created', tone: 'success' },
  edited: { label: 'Changed', tone: 'info' },
  deleted: { label: 'Deleted', tone: 'error' },
  restored: { label: 'Restored', tone: 'warning' },
};

interface RevisionCardProps {
  recordType: RecordType;
  revision: Revision;
}

export function RevisionCard({ recordType, revision }: RevisionCardProps) {
  const { changeSetId, userId, at, receivedAt, action, changes } = revision;
  const state = useLabState();
  const calendar = useLabCalendar();
  const authorName = formatRecordName(state, 'user', userId);
  const wasSyncedLater = differenceInHours(receivedAt, at) >= 1;

  return (
    <Panel>
      <Row gap="md">
        <InitialsDisc name={authorName} />
        <Column fill gap="none">
          <Typography variant="strong">{authorName}</Typography>
          <Typography variant="detail" color="muted">
            {joinDetails(
              formatTimestamp(at, calendar),
              wasSyncedLater && `Synced ${formatTimestamp(receivedAt, calendar)}`,
            )}
          </Typography>
        </Column>
        <Pill {...ACTION_PILLS[action]} />
      </Row>
      {describeFieldChanges(state, recordType, changes).map((change) => (
        <FieldChangeRow key={`${changeSetId}:${change.label}`} {...change} />
      ))}
    </Panel>
  );
}
