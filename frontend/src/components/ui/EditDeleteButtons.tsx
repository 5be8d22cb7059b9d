import { ActionButton } from './ActionButton';
import { Row } from './Flex';

interface EditDeleteButtonsProps {
  /** Completes the labels for screen readers: "Edit experiment". */
  recordName: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function EditDeleteButtons({ recordName, onEdit, onDelete }: EditDeleteButtonsProps) {
  return (
    <Row>
      <ActionButton
        fill
        variant="dangerSecondary"
        icon="trash-outline"
        label="Delete"
        accessibilityLabel={`Delete ${recordName}`}
        onPress={onDelete}
      />
      <ActionButton
        fill
        variant="secondary"
        icon="create-outline"
        label="Edit"
        accessibilityLabel={`Edit ${recordName}`}
        onPress={onEdit}
      />
    </Row>
  );
}
