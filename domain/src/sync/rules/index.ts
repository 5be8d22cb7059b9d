import type { EntryType, RowByType } from '../../model';
import { protocolRule, transferEventRule, transferRule } from './complianceRules';
import { permitEveryMember, type EntryRule } from './EntryRule';
import { rackRule, roomRule, roundEventRule, tankRule } from './facilityRules';
import { labRule, userRule } from './labRules';
import { bioToolRule, crossRule, experimentRule } from './researchRules';
import { countEventRule, healthEventRule } from './stockEventRules';
import { stockRule, strainRule } from './stockRules';
import { voidEventRule } from './voidEventRule';
import { paramRangeRule, waterReadingRule, waterSystemRule } from './waterRules';

export const entryRules: { [Type in EntryType]: EntryRule<RowByType[Type]> } = {
  lab: labRule,
  user: userRule,
  room: roomRule,
  waterSystem: waterSystemRule,
  paramRange: paramRangeRule,
  rack: rackRule,
  strain: strainRule,
  protocol: protocolRule,
  stock: stockRule,
  tank: tankRule,
  // Entirely derived: `applyChangeSet` ignores a pushed assignment.
  tankAssignment: { isPermitted: permitEveryMember },
  bioTool: bioToolRule,
  experiment: experimentRule,
  cross: crossRule,
  transfer: transferRule,
  healthEvent: healthEventRule,
  countEvent: countEventRule,
  waterReading: waterReadingRule,
  roundEvent: roundEventRule,
  transferEvent: transferEventRule,
  voidEvent: voidEventRule,
};
