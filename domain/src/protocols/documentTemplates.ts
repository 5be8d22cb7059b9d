import type { Protocol } from '../model';

export interface DocumentTemplate extends Pick<Protocol, 'title' | 'kind'> {
  summary: string;
  body: string;
}

/** Starting points that a lab adapts. They are not approved procedures. */
export const DOCUMENT_TEMPLATES: readonly DocumentTemplate[] = [
  {
    title: 'Daily health check',
    kind: 'SOP',
    summary: 'Flow, fish and records, rack by rack',
    body: `Every tank is looked at **once a day**, weekends and holidays included. Visit the quarantine rack last.

## At each rack

1. Check that water flows into and out of every tank, and that each lid is closed.
2. Watch each tank for a few seconds, best at feeding time.
3. Remove dead fish with a clean net. Use one net per tank.
4. Scan the tank and log each death or sickness before you move on.
5. Sign the rack in the daily round.

## Signs to record

- Thin body, curved spine or swollen abdomen
- Ulcers, bleeding, raised scales or damaged fins
- Gasping, lethargy, erratic swimming or not feeding

## When to call for help

Tell the facility manager and the veterinarian the same day if a fish seems to suffer, or if one tank has deaths on several days.

> Many fish gasping at once points to the water. Test it immediately.`,
  },
  {
    title: 'Water testing',
    kind: 'SOP',
    summary: 'What to measure, how often, and what to do about it',
    body: `Test each water system at the same time of day, **before feeding**.

## Schedule

| Parameter | How often | Method |
| --- | --- | --- |
| Temperature, pH, conductivity | Daily | Meter |
| Ammonia, nitrite, nitrate | Weekly | Test kit |
| Dissolved oxygen | Weekly | Meter |

## Steps

1. Check that the meters are calibrated and the reagents are in date.
2. Rinse a beaker with system water, then fill it from the sump.
3. Measure each parameter that is due.
4. Enter the values under Water quality.
5. Rinse the probes and store them as their maker directs.

## A value out of range

- Measure again with a fresh sample.
- If it is confirmed, tell the facility manager and check dosing, filters and flow.
- Test daily until the value is back in range.

> Correct pH and temperature slowly. A sudden change harms fish too.`,
  },
  {
    title: 'Pair spawning',
    kind: 'procedure',
    summary: 'From setting up a pair to sorted embryos',
    body: `Use healthy adults that have **rested for a week** since their last cross. Check under Animal care that the protocol has room for the offspring.

## The afternoon before

1. Fill a crossing tank with system water, and fit its insert and divider.
2. Put the female on one side and the male on the other, and close the lid.
3. Label the tank, and record the cross.

## In the morning

1. Change the water and remove the divider soon after the lights come on.
2. Leave the pair undisturbed, and look for eggs every 20 minutes.
3. Return each parent to the tank that it came from.
4. Strain the eggs, rinse them, and move them to a dish of embryo medium.

## Afterwards

- Remove unfertilized eggs, and keep about 50 embryos per dish at 28.5 °C.
- Record the outcome, also when there were no eggs.
- Create a spawned stock for the embryos that you raise.`,
  },
  {
    title: 'Quarantine intake',
    kind: 'SOP',
    summary: 'Receiving fish from another facility',
    body: `Fish from another facility stay on the quarantine system, which has **its own water, nets and gloves**.

## Before they arrive

- Ask the sender for a recent health report.
- Record a pending import under Transfers, with its permit number.
- Prepare one tank for each stock.

## On arrival

1. Open the box in dim light, and check each bag for leaks and dead fish.
2. Float the closed bags until they reach the system's temperature.
3. Net the fish into their tanks as soon as a bag is open. Discard the shipping water.
4. Mark the import as received, with the number that arrived alive.
5. Label the tanks.

## During quarantine

Check the fish daily for at least 14 days, and report any sickness or death to the veterinarian.

> Only surface-disinfected embryos go on to the main room.`,
  },
];
