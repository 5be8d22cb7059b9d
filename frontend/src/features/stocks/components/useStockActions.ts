import { setRecordDeleted } from '@tankside/domain/commands';
import { isStockInUse } from '@tankside/domain/integrity';
import type { Stock } from '@tankside/domain/model';
import { canDeleteStock, canEditStock, canManageFacility } from '@tankside/domain/permissions';
import { deleteStock } from '@tankside/domain/stocks';

import { useCommandAction } from '@/components/form';
import { useUndoAction } from '@/components/lab';
import { useFeedback, type Action, type MenuAction } from '@/components/ui';
import { useCurrentUser, useLab, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { DELETE_STOCK_ERROR_MESSAGES as errorMessages } from '../services/errorMessages';

/** Returns Distribute and New spawn, as far as the stock and the user's role allow them. */
export function useBreedingActions(stock: Stock): Required<Action>[] {
  const navigation = useLabNavigation();
  const canEdit = canEditStock(useCurrentUser(), stock);
  if (stock.status === 'archived') return [];

  const distributeAction: Required<Action> = {
    label: 'Distribute',
    icon: 'git-network-outline',
    onPress: () => navigation.navigate('DistributeStock', { stockId: stock.id }),
  };
  const spawnAction: Required<Action> = {
    label: 'New spawn',
    icon: 'egg-outline',
    onPress: () => navigation.navigate('SpawnStock', { femaleParentId: stock.id }),
  };
  return canEdit ? [distributeAction, spawnAction] : [spawnAction];
}

function useStockDeletion(stock: Stock): () => Promise<void> {
  const state = useLabState();
  const navigation = useLabNavigation();
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();
  const input = { stockId: stock.id };

  return async function confirmDeletion() {
    if (isStockInUse(state, stock.id)) {
      showSnackbar(errorMessages.stockInUse.message);
      return;
    }
    const source = state.stock.get(stock.sourceStockId);
    const effect = source ? `its fish return to stock ${source.code}` : 'its tanks become empty';
    const isDeleted = await runAction(deleteStock, input, {
      confirmation: {
        title: 'Delete this stock?',
        message: `Stock ${stock.code} leaves the records, and ${effect}.`,
        confirmLabel: 'Delete stock',
        isDestructive: true,
      },
      errorMessages,
      successMessage: 'Stock deleted',
      createUndo: () =>
        createUndoAction(setRecordDeleted, { type: 'stock', id: stock.id, isDeleted: false }, {}),
    });
    if (isDeleted) navigation.goBack();
  };
}

export function useStockMenuActions(stock: Stock, onHandOver: () => void): (MenuAction | false)[] {
  const navigation = useLabNavigation();
  const user = useCurrentUser();
  const hasMembers = useLab().mode === 'server';
  const confirmDeletion = useStockDeletion(stock);
  const canEdit = canEditStock(user, stock);
  const canDelete = canDeleteStock(useLabState(), user, stock);
  const stockId = stock.id;

  return [
    canEdit && {
      label: 'Edit stock',
      icon: 'create-outline',
      onPress: () => navigation.navigate('StockForm', { stockId }),
    },
    canEdit &&
      hasMembers && {
        label: 'Hand over',
        description: 'Give it to another owner',
        icon: 'people-outline',
        onPress: onHandOver,
      },
    canManageFacility(user) &&
      stock.status === 'live' && {
        label: 'Move to protocol',
        description: 'When a protocol is renewed',
        icon: 'shield-checkmark-outline',
        onPress: () => navigation.navigate('MoveToProtocol', { stockId }),
      },
    {
      label: 'Change history',
      icon: 'time-outline',
      onPress: () =>
        navigation.navigate('ChangeHistory', { recordType: 'stock', recordId: stockId }),
    },
    canDelete && {
      label: 'Delete stock',
      description: 'If it was entered by mistake',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void confirmDeletion(),
    },
  ];
}
