import type { AttentionItem } from '@tankside/domain/attention';

const RECORDS_TITLE = 'Records to resolve';

const GROUP_TITLES: Record<AttentionItem['kind'], string> = {
  waterAlert: 'Water and health',
  repeatedDeaths: 'Water and health',
  excessRemoval: RECORDS_TITLE,
  fishWithoutTank: RECORDS_TITLE,
  tankWithoutPosition: RECORDS_TITLE,
  tankWithoutLabel: RECORDS_TITLE,
  duplicateStrainName: RECORDS_TITLE,
  duplicateStockCode: RECORDS_TITLE,
  protocolNearLimit: 'Protocols',
  protocolNearExpiry: 'Protocols',
  parentsNotReturned: 'Crosses',
  overstockedTank: 'Overstocked tanks',
  strainDueForRenewal: 'Strains to renew',
  stockPastRetirement: 'Stocks past retirement age',
};

export interface ItemGroup {
  title: string;
  items: AttentionItem[];
}

/** Groups `items` under their headings, in the order in which they first appear. */
export function groupItems(items: readonly AttentionItem[]): ItemGroup[] {
  const groupsByTitle = new Map<string, ItemGroup>();
  for (const item of items) {
    const title = GROUP_TITLES[item.kind];
    const group = groupsByTitle.get(title) ?? { title, items: [] };
    group.items.push(item);
    groupsByTitle.set(title, group);
  }
  return [...groupsByTitle.values()];
}
