import { createSaveCommand } from '../commands';

export const saveExperiment = createSaveCommand('experiment');
