import { ROLES, type Role } from '@tankside/domain/model';

import { InputFrame, type FieldBinding } from '@/components/form';
import { ROLE_LABELS } from '@/components/lab';
import { ChoiceCard, Column } from '@/components/ui';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  member: 'Logs events on any tank and edits their own stocks.',
  manager: 'Also edits all stocks, racks, strains, protocols and transfers.',
  admin: 'Also invites members and sets their roles.',
};

export function RoleInput({ value, error, onChange }: FieldBinding<Role>) {
  return (
    <InputFrame label="Role" error={error}>
      <Column role="radiogroup" aria-label="Role" gap="sm">
        {ROLES.map((role) => (
          <ChoiceCard
            key={role}
            title={ROLE_LABELS[role]}
            description={ROLE_DESCRIPTIONS[role]}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Column>
    </InputFrame>
  );
}
