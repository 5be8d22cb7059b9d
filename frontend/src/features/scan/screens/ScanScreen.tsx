import { useIsFocused } from '@react-navigation/native';
import { findTankByLabel } from '@tankside/domain/integrity';
import { useState } from 'react';

import { Page } from '@/components/layout';
import { LabelScanner } from '@/components/scanner';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { UnusedLabelSheet, type UnusedLabel } from '../components/UnusedLabelSheet';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const state = useLabState();
  const { isLandscapePhone } = useLayout();
  const isFocused = useIsFocused();
  const [unusedLabel, setUnusedLabel] = useState<UnusedLabel>();

  function openTank(tankId: string) {
    navigation.navigate('TankDetail', { tankId });
  }

  function openLabel(labelCode: string): boolean {
    const tank = findTankByLabel(state, labelCode);
    if (!tank || tank.state === 'retired') {
      setUnusedLabel({ labelCode: tank?.labelCode ?? labelCode, isRetired: tank !== undefined });
      return false;
    }
    openTank(tank.id);
    return true;
  }

  return (
    <Page
      title="Scan"
      subtitle="Find a tank by its label"
      layout="fixed"
      fitsLowWindow={isLandscapePhone}
      hasScanButton={false}
    >
      <LabelScanner
        isActive={isFocused && !unusedLabel}
        submitLabel="Open tank"
        onLabel={openLabel}
      />
      {unusedLabel && (
        <UnusedLabelSheet
          {...unusedLabel}
          onCreated={openTank}
          onClose={() => setUnusedLabel(undefined)}
        />
      )}
    </Page>
  );
}
