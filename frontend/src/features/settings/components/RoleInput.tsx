import { ROLES, type Role } from '@tankside/domain/model';

import { InputFrame, type FieldBinding } from '@/components/form';
import { ROLE_LABELS } from '@/components/lab';
import { ChoiceCard, Column } from '@/components/ui';

import { ROLE_DESCRIPTIONS } from '../services/roleText';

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
