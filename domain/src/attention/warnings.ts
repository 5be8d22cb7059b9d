import type { Cross, Protocol, Stock, Strain, Tank, WaterReading } from '../model';
import type { ProtocolUsage } from '../protocols';

/** Something in the fish room that is past one of the lab's thresholds. `key` is unique and stable. */
export type Warning = { key: string } & (
  | { kind: 'waterAlert'; reading: WaterReading; rackIds: string[] }
  | { kind: 'repeatedDeaths'; tank: Tank; stock: Stock; dayCount: number }
  | { kind: 'protocolNearLimit'; protocol: Protocol; usage: ProtocolUsage }
  /** `remainingDays` is negative after the expiry. */
  | { kind: 'protocolNearExpiry'; protocol: Protocol; remainingDays: number }
  | { kind: 'parentsNotReturned'; cross: Cross; dayCount: number }
  | { kind: 'overstockedTank'; tank: Tank; stock: Stock; fishCount: number }
  /** `stock` is the strain's youngest live stock. */
  | { kind: 'strainDueForRenewal'; strain: Strain; stock: Stock; ageDays: number }
  | { kind: 'stockPastRetirement'; stock: Stock; ageDays: number }
);
