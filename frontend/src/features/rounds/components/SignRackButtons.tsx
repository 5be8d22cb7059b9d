import { isRackSigned, type RackCheck } from '@tankside/domain/rounds';

import { ActionButton, ChoiceChip, Row } from '@/components/ui';

import type { DailyRound } from './useDailyRound';

export function SignRackButtons({ round, check }: { round: DailyRound; check: RackCheck }) {
  const signRack = () => void round.signAndAdvance(check.rack);
  return (
    <Row wrap>
      <ChoiceChip
        label="Not fed"
        icon="square-outline"
        isSelected={!round.isFed}
        onPress={round.toggleFed}
      />
      {isRackSigned(check) ? (
        <>
          <ActionButton fill variant="secondary" label="Sign again" onPress={signRack} />
          <ActionButton fill label="Continue" onPress={round.openNextRack} />
        </>
      ) : (
        <ActionButton
          fill
          icon="checkmark"
          label={check.findings.length === 0 ? 'Nothing found' : 'Sign rack'}
          onPress={signRack}
        />
      )}
    </Row>
  );
}
