import type { RoundEvent } from '@tankside/domain/model';
import type { RackCheck } from '@tankside/domain/rounds';
import { useState } from 'react';

import { EventSheet } from '@/components/lab';
import { Column, ListRow, SectionLabel, Sheet, Typography } from '@/components/ui';
import { HealthEventRow } from '@/features/healthLog';
import { useLabState } from '@/hooks';

import { CHECK_APPEARANCES, formatDayName, formatSignature } from '../services/roundText';

interface RackCheckSheetProps {
  check: RackCheck;
  date: string;
  onClose: () => void;
}

/** The signatures and findings of one rack on one day. Each opens its details, and can be voided. */
export function RackCheckSheet({ check, date, onClose }: RackCheckSheetProps) {
  const { rack, status, signatures, findings } = check;
  return (
    <Sheet title={rack.name} subtitle={formatDayName(date)} onClose={onClose}>
      <Column gap="xs">
        <SectionLabel>Signatures</SectionLabel>
        {signatures.length === 0 && (
          <Typography color="muted">{CHECK_APPEARANCES[status].label}</Typography>
        )}
        {signatures.map((signature) => (
          <SignatureRow key={signature.id} signature={signature} rackName={rack.name} />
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
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={formatSignature(state, signature)}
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
