import { addCalendarDays, getDayStart } from '@tankside/domain/dates';
import { listRackTanks } from '@tankside/domain/integrity';
import type { Rack, Tank } from '@tankside/domain/model';
import { getLab } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';

import { SeededRandom } from './SeededRandom';

/** The lab was set up this many days ago. */
export const LAB_AGE_DAYS = 900;

const HOUR_MS = 3_600_000;

/** Schedules one topic's actions. `random` is the step's own, so steps do not shift each other's draws. */
export type DemoStep = (builder: DemoLabBuilder, random: SeededRandom) => void;

interface ScheduledTime {
  daysAgo: number;
  /** In the lab's time zone; 8.5 is 08:30. A time that today has not reached yet becomes now. */
  hour: number;
}

/** Runs the actions of all steps in order of time, so that each sees the lab as it was on its day. */
export class DemoLabBuilder {
  readonly lab: TestLab;
  private readonly actions: (ScheduledTime & { action: () => void })[] = [];
  private readonly today: string;

  constructor(
    private readonly now: string,
    timeZone: string,
    seed: number,
  ) {
    const idRandom = new SeededRandom(seed);
    this.lab = new TestLab({
      name: 'Demo Lab',
      now: new Date(Date.parse(now) - (LAB_AGE_DAYS + 1) * 24 * HOUR_MS).toISOString(),
      timeZone,
      generateId: () => idRandom.generateId(),
    });
    this.lab.now = now;
    this.today = this.lab.getDate();
  }

  /** An action can schedule later actions. One with a negative `daysAgo` never runs. */
  scheduleAction(time: ScheduledTime, action: () => void): void {
    if (time.daysAgo < 0) return;
    const laterIndex = this.actions.findIndex(
      ({ daysAgo, hour }) =>
        daysAgo < time.daysAgo || (daysAgo === time.daysAgo && hour > time.hour),
    );
    this.actions.splice(laterIndex < 0 ? this.actions.length : laterIndex, 0, { ...time, action });
  }

  runActions(): void {
    const { timeZone } = getLab(this.lab.state);
    for (let next = this.actions.shift(); next; next = this.actions.shift()) {
      const dayStart = getDayStart(this.getDate(-next.daysAgo), timeZone);
      const timestamp = new Date(Date.parse(dayStart) + next.hour * HOUR_MS).toISOString();
      this.lab.now = timestamp < this.now ? timestamp : this.now;
      next.action();
    }
    this.lab.now = this.now;
  }

  /** Counts from the real today, whereas `lab.getDate` counts from the running action's day. */
  getDate(dayOffset: number): string {
    return addCalendarDays(this.today, dayOffset);
  }

  listRacks(rackNames: readonly string[]): Rack[] {
    return this.lab.state.rack.getAll().filter((rack) => rackNames.includes(rack.name));
  }

  listEmptyTanks(rackNames: readonly string[]): Tank[] {
    return this.listRacks(rackNames)
      .flatMap((rack) => listRackTanks(this.lab.state, rack.id))
      .filter((tank) => tank.state === 'empty');
  }
}
