import { animalCareScreens } from '@/features/animalCare';
import { attentionScreens } from '@/features/attention';
import { authScreens } from '@/features/auth';
import { backupScreens } from '@/features/backup';
import { bioToolScreens } from '@/features/bioTools';
import { changeHistoryScreens } from '@/features/changeHistory';
import { crossScreens } from '@/features/crosses';
import { experimentScreens } from '@/features/experiments';
import { facilityScreens } from '@/features/facility';
import { healthLogScreens } from '@/features/healthLog';
import { labelScreens } from '@/features/labels';
import { protocolScreens } from '@/features/protocols';
import { reportScreens } from '@/features/reports';
import { roundScreens } from '@/features/rounds';
import { scanScreens } from '@/features/scan';
import { settingsScreens } from '@/features/settings';
import { spreadsheetImportScreens } from '@/features/spreadsheetImport';
import { stockScreens } from '@/features/stocks';
import { strainScreens } from '@/features/strains';
import { syncStatusScreens } from '@/features/syncStatus';
import { tankScreens } from '@/features/tanks';
import { transferScreens } from '@/features/transfers';
import { waterScreens } from '@/features/water';

import { MoreScreen } from './MoreScreen';
import type { ScreenComponents } from './routes';

export const screenComponents: ScreenComponents = {
  More: MoreScreen,
  ...animalCareScreens,
  ...attentionScreens,
  ...authScreens,
  ...backupScreens,
  ...bioToolScreens,
  ...changeHistoryScreens,
  ...crossScreens,
  ...experimentScreens,
  ...facilityScreens,
  ...healthLogScreens,
  ...labelScreens,
  ...protocolScreens,
  ...reportScreens,
  ...roundScreens,
  ...scanScreens,
  ...settingsScreens,
  ...spreadsheetImportScreens,
  ...stockScreens,
  ...strainScreens,
  ...syncStatusScreens,
  ...tankScreens,
  ...transferScreens,
  ...waterScreens,
};
