import type { Stock } from '@tankside/domain/model';
import { canEditStock } from '@tankside/domain/permissions';
import {
  distributeStock,
  listDistributionSources,
  listStockLocations,
  sumFishCounts,
  undoDistribution,
} from '@tankside/domain/stocks';
import type { TankTarget } from '@tankside/domain/tanks';
import { useWatch } from 'react-hook-form';

import { useSaveForm } from '@/components/form';
import { useUndoAction } from '@/components/lab';
import { useFeedback } from '@/components/ui';
import { useCurrentUser, useLabState, useRunCommand } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount, formatFishCount } from '@/utils';

import {
  distributionSchema,
  isSplitEven,
  splitGroupsEvenly,
  toggleGroup,
  type GroupValues,
} from '../services/distributionForm';
import { DISTRIBUTE_ERROR_MESSAGES as errorMessages } from '../services/errorMessages';

/** The state of Distribute: the sources, one group per target, and the edits that rebalance them. */
export function useDistributionForm(stock: Stock) {
  const state = useLabState();
  const user = useCurrentUser();
  const navigation = useLabNavigation();
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const locations = listStockLocations(state, stock);

  const form = useSaveForm({
    schema: distributionSchema,
    defaultValues: { sourceTankIds: locations.map(({ tankId }) => tankId), groups: [] },
    save: (values) => runCommand(distributeStock, { ...values, stockId: stock.id }),
    errorMessages,
    onSaved: (distribution, values) => {
      const { tankIds } = distribution;
      // Undo deletes the new stocks, which a member cannot do once they have another owner.
      const canUndo = values.groups.every((group) => canEditStock(user, group));
      navigation.popTo('StockDetail', { stockId: stock.id, filledTankIds: tankIds });
      showSnackbar(
        `Distributed ${formatFishCount(sumFishCounts(values.groups))} to ${formatCount(tankIds.length, 'tank')}`,
        canUndo ? createUndoAction(undoDistribution, distribution, errorMessages) : undefined,
      );
    },
  });
  const [sourceTankIds, groups] = useWatch({
    control: form.control,
    name: ['sourceTankIds', 'groups'],
  });
  const sources = listDistributionSources(state, stock, sourceTankIds);
  const fishCount = sumFishCounts(sources);

  function setGroups(nextGroups: GroupValues[]) {
    form.setValue('groups', nextGroups, { shouldDirty: true });
    form.clearErrors('groups');
  }

  function toggleSource(tankId: string | null) {
    const nextTankIds = sourceTankIds.includes(tankId)
      ? sourceTankIds.filter((id) => id !== tankId)
      : [...sourceTankIds, tankId];
    form.setValue('sourceTankIds', nextTankIds, { shouldDirty: true });
    const nextFishCount = sumFishCounts(listDistributionSources(state, stock, nextTankIds));
    if (isSplitEven(groups, fishCount)) setGroups(splitGroupsEvenly(groups, nextFishCount));
  }

  function toggleTarget(target: TankTarget) {
    const { ownerId, genotype } = stock;
    setGroups(toggleGroup(form.getValues('groups'), { target, ownerId, genotype }, fishCount));
  }

  return { form, locations, sources, fishCount, groups, setGroups, toggleSource, toggleTarget };
}
