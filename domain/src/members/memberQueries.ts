import { hasActiveAdmin } from '../integrity';
import type { User } from '../model';
import { createSearch, sortByText } from '../search';
import { stocksByStatus, type LabState } from '../state';

const searchUsers = createSearch<User>((user) => [user.displayName, user.email]);

/** Returns the members whose name or email contains `query`, with the deactivated ones last. */
export function searchMembers(state: LabState, query: string): User[] {
  const users = searchUsers(
    sortByText(state.user.getAll(), (user) => user.displayName),
    query,
  );
  return [...users.filter((user) => user.active), ...users.filter((user) => !user.active)];
}

export function countActiveMembers(state: LabState): number {
  return state.user.getAll().filter((user) => user.active).length;
}

export function isLastAdmin(state: LabState, userId: string): boolean {
  return !hasActiveAdmin(state, userId);
}

export function countOwnedLiveStocks(state: LabState, userId: string): number {
  return state.stock.findBy(stocksByStatus, 'live').filter((stock) => stock.ownerId === userId)
    .length;
}
