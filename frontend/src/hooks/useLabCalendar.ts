import type { LabCalendar } from '@/utils';

import { useLab, useToday } from './labHooks';

export function useLabCalendar(): LabCalendar {
  return { today: useToday(), timeZone: useLab().timeZone };
}
