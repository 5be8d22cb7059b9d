import { isRackSigned, type RackCheck } from '@tankside/domain/rounds';
import { useState } from 'react';

import { ActionButton, ChoiceChip, Row } from '@/components/ui';

interface SignRackButtonsProps {
  check: RackCheck;
  onSign: (isFed: boolean) => void;
  /** Moves on from a rack that is already signed. */
  onContinue: () => void;
}

export function SignRackButtons({ check, onSign, onContinue }: SignRackButtonsProps) {
  const [isFed, setIsFed] = useState(true);
  return (
    <Row wrap>
      <ChoiceChip
        label="Not fed"
        icon="square-outline"
        isSelected={!isFed}
        onPress={() => setIsFed(!isFed)}
      />
      {isRackSigned(check) ? (
        <>
          <ActionButton fill variant="secondary" label="Sign again" onPress={() => onSign(isFed)} />
          <ActionButton fill label="Continue" onPress={onContinue} />
        </>
      ) : (
        <ActionButton
          fill
          icon="checkmark"
          label={check.findings.length === 0 ? 'Nothing found' : 'Sign rack'}
          onPress={() => onSign(isFed)}
        />
      )}
    </Row>
  );
}
