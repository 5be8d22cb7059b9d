import type { StockEvent, TankAssignment } from '../model';

export interface FishGroup {
  count: number;
  femaleCount: number | null;
  maleCount: number | null;
}

export type ComputedAssignment = FishGroup & Pick<TankAssignment, 'id' | 'tankId' | 'from' | 'to'>;

function addSexCounts(first: number | null, second: number | null): number | null {
  return first === null && second === null ? null : (first ?? 0) + (second ?? 0);
}

function createGroup(count: number): FishGroup {
  return { count, femaleCount: null, maleCount: null };
}

function getOrCreateGroup(groups: Map<string, FishGroup>, tankId: string): FishGroup {
  const group = groups.get(tankId) ?? createGroup(0);
  groups.set(tankId, group);
  return group;
}

export function addFish(target: FishGroup, added: FishGroup): void {
  target.count += added.count;
  target.femaleCount = addSexCounts(target.femaleCount, added.femaleCount);
  target.maleCount = addSexCounts(target.maleCount, added.maleCount);
}

/** Where the fish of one stock are while its events are folded. */
export class FishLocations {
  readonly assignments: ComputedAssignment[];
  private readonly unassignedGroup: FishGroup;
  private readonly openAssignments = new Map<string, ComputedAssignment>();

  /**
   * Fish that were recorded in a tank that another stock occupies. They count as unassigned, but
   * later events from the device that recorded them still name that tank.
   */
  private readonly displacedGroups = new Map<string, FishGroup>();

  /**
   * Negative counts from removals dated before the stock entered their tank. They count as
   * unassigned until an assignment of that tank opens.
   */
  private readonly deferredRemovals = new Map<string, FishGroup>();

  constructor(unassignedCount: number, openAssignments: readonly ComputedAssignment[]) {
    this.unassignedGroup = createGroup(unassignedCount);
    this.assignments = openAssignments.map((assignment) => ({ ...assignment }));
    for (const assignment of this.assignments)
      this.openAssignments.set(assignment.tankId, assignment);
  }

  getUnassignedCount(): number {
    const groups = [
      this.unassignedGroup,
      ...this.displacedGroups.values(),
      ...this.deferredRemovals.values(),
    ];
    return groups.reduce((sum, group) => sum + group.count, 0);
  }

  /** Returns the fish in `tankId`, or all the fish without a tank if it is null. */
  findGroup(tankId: string | null): FishGroup | undefined {
    if (tankId === null) return this.mergeUnassignedGroups();
    return this.openAssignments.get(tankId) ?? this.displacedGroups.get(tankId);
  }

  /** Returns the group that a death, export or distribution in `tankId` takes from. */
  getRemovalGroup(tankId: string | null): FishGroup {
    const namedGroup = this.findGroup(tankId);
    if (namedGroup && namedGroup.count > 0) return namedGroup;

    const [onlyGroup, ...otherGroups] = [
      this.unassignedGroup,
      ...this.openAssignments.values(),
      ...this.displacedGroups.values(),
    ].filter((group) => group.count > 0);
    if (onlyGroup && otherGroups.length === 0) return onlyGroup;

    if (tankId === null) return this.unassignedGroup;
    return (
      this.listClosedAssignments(tankId).at(-1) ?? getOrCreateGroup(this.deferredRemovals, tankId)
    );
  }

  listClosedAssignments(tankId: string | null): ComputedAssignment[] {
    return this.assignments.filter(
      (assignment) => assignment.tankId === tankId && assignment.to !== null,
    );
  }

  /** Returns the open assignment of `tankId`, which `event` opens if there is none. */
  openAssignment(tankId: string, event: StockEvent): ComputedAssignment {
    let assignment = this.openAssignments.get(tankId);
    if (!assignment) {
      assignment = {
        id: event.id,
        tankId,
        from: event.at,
        to: null,
        ...createGroup(this.deferredRemovals.get(tankId)?.count ?? 0),
      };
      this.deferredRemovals.delete(tankId);
      this.openAssignments.set(tankId, assignment);
      this.assignments.push(assignment);
    }
    return assignment;
  }

  displaceFish(tankId: string): void {
    const assignment = this.openAssignments.get(tankId);
    if (!assignment) return;
    addFish(getOrCreateGroup(this.displacedGroups, tankId), assignment);
    assignment.count = 0;
  }

  closeEmptyAssignments(timestamp: string): void {
    this.openAssignments.forEach((assignment, tankId) => {
      if (assignment.count > 0) return;
      assignment.to = timestamp;
      this.openAssignments.delete(tankId);
    });
  }

  private mergeUnassignedGroups(): FishGroup {
    for (const groups of [this.displacedGroups, this.deferredRemovals]) {
      groups.forEach((group) => addFish(this.unassignedGroup, group));
      groups.clear();
    }
    return this.unassignedGroup;
  }
}
