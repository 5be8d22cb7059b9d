import { ActionButton, Row } from '@/components/ui';

import { useExport, type DocumentFactory } from './useExport';

interface ExportButtonsProps {
  createDocument: DocumentFactory;
  isDisabled?: boolean;
  /** Shares the parent's width between the buttons, as in the footer of a `Page`. */
  fill?: boolean;
}

export function ExportButtons({ createDocument, ...buttonProps }: ExportButtonsProps) {
  const { csvAction, pdfAction } = useExport(createDocument);
  return (
    <Row gap="md" wrap>
      <ActionButton variant="secondary" {...csvAction} {...buttonProps} />
      <ActionButton {...pdfAction} {...buttonProps} />
    </Row>
  );
}
