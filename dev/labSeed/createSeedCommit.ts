import type { Entry } from '@tankside/domain/model';
import { applyBatch, createServerCommit, type LabCommit } from '@tankside/domain/server';
import { createLabState, listEntries } from '@tankside/domain/state';
import { generateTestId, type TestLab } from '@tankside/domain/testing';

/** The data that a server starts with. A `TestLab` also brings its change history. */
export type LabSeed = TestLab | readonly Entry[];

export function createSeedCommit(seed: LabSeed): LabCommit {
  if (!('log' in seed)) return createServerCommit(seed);

  const commit = createServerCommit(listEntries(seed.state));
  let state = createLabState(seed.initialEntries);
  for (const { userId, changeSet } of seed.log) {
    const context = { userId, now: changeSet.createdAt, generateId: generateTestId };
    const outcome = applyBatch(state, [changeSet], new Map(), context);
    commit.acceptedChangeSets.push(...outcome.acceptedChangeSets);
    commit.revisions.push(...outcome.revisions);
    state = outcome.state;
  }
  return commit;
}
