import { WATER_PARAMS } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { getWaterRange } from '@tankside/domain/water';

import { WATER_PARAM_LABELS } from '@/components/lab';
import { Page } from '@/components/layout';
import { DividedRows, Notice, Panel, PropertyRow } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';

import { WaterRangesForm } from '../components/WaterRangesForm';
import { formatWaterRangeWithUnit } from '../services/waterText';

export function WaterRangesScreen() {
  const state = useLabState();
  const user = useCurrentUser();
  if (canManageFacility(user)) return <WaterRangesForm />;

  return (
    <Page title="Water ranges" isNarrow>
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message="A reading outside its range raises an alert. Only a manager can change the ranges."
      />
      <Panel padding="rows">
        <DividedRows>
          {WATER_PARAMS.map((param) => (
            <PropertyRow
              key={param}
              label={WATER_PARAM_LABELS[param]}
              value={formatWaterRangeWithUnit(param, getWaterRange(state, param))}
            />
          ))}
        </DividedRows>
      </Panel>
    </Page>
  );
}
