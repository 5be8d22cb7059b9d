import { createSaveCommand } from '../commands';

export const saveBioTool = createSaveCommand('bioTool');
