import { Column } from './Flex';
import { SectionLabel } from './SectionLabel';
import { Typography } from './Typography';

/** Renders nothing for empty `notes`. */
export function NotesSection({ notes }: { notes: string }) {
  if (notes === '') return null;
  return (
    <Column gap="xs">
      <SectionLabel>Notes</SectionLabel>
      <Typography selectable>{notes}</Typography>
    </Column>
  );
}
