import type { Role, User } from '@tankside/domain/model';

import { ROLE_LABELS } from '@/components/lab';
import { Pill } from '@/components/ui';
import type { ToneName } from '@/theme';

const ROLE_TONES: Record<Role, ToneName> = { member: 'neutral', manager: 'info', admin: 'success' };

export function RolePill({ user: { role, active } }: { user: User }) {
  if (!active) return <Pill label="Deactivated" tone="warning" />;
  return <Pill label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />;
}
