import { getQualifiedRackName } from '@tankside/domain/facility';
import type { RoundEvent } from '@tankside/domain/model';
import { listVoidedSignatures, type RackCheck } from '@tankside/domain/rounds';
import { useState } from 'react';

import { EventSheet } from '@/components/lab';
import { Column, ListRow, Pill, SectionLabel, Sheet, Typography } from '@/components/ui';
import { HealthEventRow } from '@/features/healthLog';
import { useLabQuery, useLabState } from '@/hooks';

import { CHECK_APPEARANCES, formatDayName, formatSignature } from '../services/roundText';

interface RackCheckSheetProps {
  check: RackCheck;
  date: string;
  onClose: () => void;
}

/** The signatures and findings of one rack on one day. Each opens its details, and can be voided. */
export function RackCheckSheet({ check, date, onClose }: RackCheckSheetProps) {
  const { rack, status, signatures, findings } = check;
  const voidedSignatures = useLabQuery(listVoidedSignatures, rack.id, date);
  const rackName = useLabQuery(getQualifiedRackName, rack);
  return (
    <Sheet title={rackName} subtitle={formatDayName(date)} onClose={onClose}>
      <Column gap="xs">
        <SectionLabel>Signatures</SectionLabel>
        {signatures.length === 0 && (
          <Typography color="muted">{CHECK_APPEARANCES[status].label}</Typography>
        )}
        {[...signatures, ...voidedSignatures].map((signature) => (
          <SignatureRow key={signature.id} signature={signature} rackName={rackName} />
        ))}
      </Column>
      <Column gap="xs">
        <SectionLabel>Findings</SectionLabel>
        {findings.length === 0 && <Typography color="muted">No deaths or sickness</Typography>}
        {findings.map((finding) => (
          <HealthEventRow key={finding.id} event={finding} />
        ))}
      </Column>
    </Sheet>
  );
}

function SignatureRow({ signature, rackName }: { signature: RoundEvent; rackName: string }) {
  const state = useLabState();
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon, tone } = CHECK_APPEARANCES[signature.isFed ? 'fed' : 'notFed'];
  const isVoided = signature.voidedAt !== null;
  return (
    <>
      <ListRow
        icon={icon}
        tone={isVoided ? 'neutral' : tone}
        title={label}
        subtitle={formatSignature(state, signature)}
        isStruckThrough={isVoided}
        trailing={isVoided && <Pill label="Voided" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EventSheet
          eventType="roundEvent"
          event={signature}
          title={label}
          subtitle={rackName}
          location={rackName}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
