import type { Stock } from '@tankside/domain/model';
import { getTankTargetKey } from '@tankside/domain/tanks';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormPage, InputError, isFormEditing } from '@/components/form';
import {
  formatStockName,
  formatTankLocation,
  getOccupiedTankRefusal,
  TankPickerSheet,
} from '@/components/lab';
import { MissingRecordPage } from '@/components/layout';
import { ActionButton, ChoiceChip, Panel, Row, Typography } from '@/components/ui';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount, formatFishCount, joinDetails } from '@/utils';

import { DistributionGroupPanel } from '../components/DistributionGroupPanel';
import { DistributionSummary } from '../components/DistributionSummary';
import { useDistributionForm } from '../components/useDistributionForm';
import { isSplitEven, splitGroupsEvenly, sumGroupCounts } from '../services/distributionForm';

export function DistributeStockScreen({ route }: ScreenProps<'DistributeStock'>) {
  const stock = useLabState().stock.getUndeleted(route.params.stockId);
  return stock ? <DistributionForm stock={stock} /> : <MissingRecordPage recordName="Stock" />;
}

function DistributionForm({ stock }: { stock: Stock }) {
  const state = useLabState();
  const { form, locations, sources, fishCount, groups, setGroups, toggleSource, toggleTarget } =
    useDistributionForm(stock);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  const groupsError = form.formState.errors.groups;
  const emptyMessage = groupsError?.message ?? groupsError?.root?.message;

  return (
    <FormPage
      form={form}
      title="Distribute"
      subtitle={formatStockName(state, stock)}
      submitLabel="Distribute fish"
      summary={
        isFormEditing(form) && (
          <DistributionSummary sources={sources} distributedCount={sumGroupCounts(groups)} />
        )
      }
    >
      <Panel title="Take fish from">
        <Row wrap>
          {locations.map(({ tankId, count }) => (
            <ChoiceChip
              key={tankId}
              label={joinDetails(formatTankLocation(state, tankId), formatFishCount(count))}
              isSelected={sources.some((source) => source.tankId === tankId)}
              onPress={() => toggleSource(tankId)}
            />
          ))}
        </Row>
        {sources.length > 1 && (
          <Typography variant="detail" color="muted">
            The tanks are emptied in this order.
          </Typography>
        )}
      </Panel>

      <Panel title="Put them in">
        <Typography color="muted">
          Each tank gets a new stock with the same strain, birth date and parents.
        </Typography>
        <Row wrap>
          <ActionButton
            variant="secondary"
            icon="grid-outline"
            label="Choose tanks"
            onPress={() => setIsPickerOpen(true)}
          />
          {!isSplitEven(groups, fishCount) && (
            <ActionButton
              variant="text"
              label="Split evenly"
              onPress={() => setGroups(splitGroupsEvenly(groups, fishCount))}
            />
          )}
        </Row>
        {emptyMessage !== undefined && <InputError message={emptyMessage} />}
      </Panel>

      <FormProvider {...form}>
        {groups.map(({ target }, index) => (
          <DistributionGroupPanel
            // The index is part of the key, since a field is bound to its index when it mounts.
            key={`${index}/${getTankTargetKey(target)}`}
            index={index}
            target={target}
            onRemove={() => toggleTarget(target)}
          />
        ))}
      </FormProvider>

      {isPickerOpen && (
        <TankPickerSheet
          title="Choose tanks"
          subtitle="Tap empty tanks, or empty slots for new tanks"
          initialRackId={state.tank.get(locations.at(-1)?.tankId)?.rackId}
          selectedTargets={groups.map((group) => group.target)}
          getRefusal={getOccupiedTankRefusal}
          onPick={(target, _tank, mode) => {
            // The camera reports a label again while it stays in view, which must not remove its tank.
            const isSelected = groups.some(
              (group) => getTankTargetKey(group.target) === getTankTargetKey(target),
            );
            if (mode === 'rack' || !isSelected) toggleTarget(target);
          }}
          onClose={closePicker}
          footer={
            <ActionButton
              label={groups.length === 0 ? 'Done' : `Use ${formatCount(groups.length, 'tank')}`}
              onPress={closePicker}
            />
          }
        />
      )}
    </FormPage>
  );
}
