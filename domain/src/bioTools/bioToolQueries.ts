import type { BioTool, Strain } from '../model';
import { createSearch, sortByText } from '../search';
import { memoizeByObject, type LabState, type Table, type TableIndex } from '../state';
import { findMatchingStrainIds } from '../strains';

const toolsByStrainId: TableIndex<BioTool> = (tool) => tool.strainIds;

const findMatchingTools = createSearch<BioTool>((tool) => [tool.name, tool.location, tool.notes]);

const sortAllTools = memoizeByObject((tools: Table<BioTool>) =>
  sortByText(tools.getAll(), (tool) => tool.name),
);

/** Returns the tools that are linked to a strain, by name. */
export function listLinkedTools(state: Pick<LabState, 'bioTool'>, strainId: string): BioTool[] {
  return sortByText(state.bioTool.findBy(toolsByStrainId, strainId), (tool) => tool.name);
}

/** Leaves out the strains that were deleted after they were linked. */
export function listLinkedStrains(state: Pick<LabState, 'strain'>, tool: BioTool): Strain[] {
  return tool.strainIds.flatMap((strainId) => state.strain.getUndeleted(strainId) ?? []);
}

/**
 * Returns the tools whose name, location or notes match `query`, then those with a linked strain
 * that matches it. An empty query returns every tool, by name.
 */
export function searchBioTools(state: LabState, query: string): BioTool[] {
  const tools = sortAllTools(state.bioTool);
  const strainIds = findMatchingStrainIds(state, query);
  const linkedTools = tools.filter((tool) => tool.strainIds.some((id) => strainIds.has(id)));
  return [...new Set([...findMatchingTools(tools, query), ...linkedTools])];
}
