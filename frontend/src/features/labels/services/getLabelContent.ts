import type { LabelContent, TankLabel } from '@tankside/domain/labels';
import type { LabState } from '@tankside/domain/state';
import { getTankContents } from '@tankside/domain/tanks';

import { formatDate } from '@/utils';

/** An empty tank's label has captions to fill in by hand. */
const EMPTY_TANK_TEXTS = {
  strain: '',
  stock: 'Stock ____________',
  birthDate: 'Born __________',
  owner: 'Owner _________',
};

export function getLabelContent(state: LabState, { tankId, code }: TankLabel): LabelContent {
  const contents = getTankContents(state, tankId);
  if (!contents) return { code, ...EMPTY_TANK_TEXTS };
  const { strain, stock, owner } = contents;
  return {
    code,
    strain: strain.name,
    stock: `Stock ${stock.code}`,
    birthDate: `Born ${formatDate(stock.birthDate)}`,
    owner: owner.displayName,
  };
}
