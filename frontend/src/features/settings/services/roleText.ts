import type { Role } from '@tankside/domain/model';

import type { ToneName } from '@/theme';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  member: 'Logs events on any tank and edits their own stocks.',
  manager: 'Also edits every stock, racks, strains, protocols and transfers.',
  admin: 'Also invites members and sets their roles.',
};

export const ROLE_TONES: Record<Role, ToneName> = {
  member: 'neutral',
  manager: 'info',
  admin: 'success',
};
