import type { BarcodeKind, LabelErrorCode, LabelPlan } from '@tankside/domain/labels';
import type { Tank } from '@tankside/domain/model';

import { formatTankName } from '@/components/lab';
import { Notice, type Action } from '@/components/ui';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils';

const MAX_NAMED_TANK_COUNT = 3;

const REASONS: { errorCode: LabelErrorCode; text: string }[] = [
  { errorCode: 'codeNotEncodable', text: 'Code128 cannot hold accented or special characters' },
  { errorCode: 'codeTooLong', text: 'The code is too long to scan at this label size' },
  { errorCode: 'codeMissing', text: 'No label code is assigned' },
];

function formatTankList(tanks: readonly Tank[]): string {
  const names = tanks
    .slice(0, MAX_NAMED_TANK_COUNT)
    .map((tank) => tank.labelCode ?? formatTankName(tank));
  const unnamedCount = tanks.length - names.length;
  return names.join(', ') + (unnamedCount > 0 ? ` and ${unnamedCount} more` : '');
}

interface SkippedLabelNoticesProps extends Pick<LabelPlan, 'skippedTanks'> {
  barcodeKind: BarcodeKind;
  onChooseQr: () => void;
}

export function SkippedLabelNotices({
  skippedTanks,
  barcodeKind,
  onChooseQr,
}: SkippedLabelNoticesProps) {
  const navigation = useLabNavigation();

  function getAction(tank: Tank): Action {
    return barcodeKind === 'code128' && tank.labelCode !== null
      ? { label: 'Use QR code', onPress: onChooseQr }
      : {
          label: 'Open tank',
          onPress: () => navigation.navigate('TankDetail', { tankId: tank.id }),
        };
  }

  return REASONS.map(({ errorCode, text }) => {
    const tanks = skippedTanks[errorCode];
    const [firstTank] = tanks;
    if (!firstTank) return null;
    return (
      <Notice
        key={errorCode}
        tone="warning"
        title={`${formatCount(tanks.length, 'label')} will not print.`}
        message={`${text}: ${formatTankList(tanks)}`}
        action={getAction(firstTank)}
      />
    );
  });
}
