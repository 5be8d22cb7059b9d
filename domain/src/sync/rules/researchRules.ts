import type { BioTool, Cross, Experiment } from '../../model';
import { canEditCreatedRecord } from '../../permissions';
import type { Transaction, Write } from '../Transaction';
import { assignCreator, permitEveryMember, type EntryRule, type Reference } from './EntryRule';

function permitCreator({ next }: Write<{ createdBy: string }>, { author }: Transaction): boolean {
  return canEditCreatedRecord(author, next);
}

export const bioToolRule: EntryRule<BioTool> = {
  isPermitted: permitEveryMember,
  listReferences: (tool) => tool.strainIds.map((id) => ['strain', id]),
};

export const experimentRule: EntryRule<Experiment> = {
  getAssignedFields: assignCreator,
  isPermitted: permitCreator,
  listReferences: (experiment) => [
    ['protocol', experiment.protocolId],
    ...experiment.stockIds.map((id): Reference => ['stock', id]),
  ],
};

export const crossRule: EntryRule<Cross> = {
  getAssignedFields: assignCreator,
  immutableFields: ['offspringStockId'],
  isPermitted: permitCreator,
  listReferences: (cross) => [
    ['stock', cross.femaleStockId],
    ['stock', cross.maleStockId],
    ['tank', cross.femaleTankId],
    ['tank', cross.maleTankId],
  ],
};
