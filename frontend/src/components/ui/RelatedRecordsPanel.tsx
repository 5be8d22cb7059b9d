import type { ReactNode } from 'react';

import { ActionButton, type Action } from './ActionButton';
import { PagedRows, type PagedRowsProps } from './PagedRows';
import { Panel } from './Panel';

interface RelatedRecordsPanelProps<Item> extends PagedRowsProps<Item> {
  title: string;
  /** The button reads "Add"; `label` is for screen readers. */
  addAction?: Action;
  /** Shown below the rows. */
  footer?: ReactNode;
}

/** The first few records that belong to another, on its detail screen. */
export function RelatedRecordsPanel<Item>({
  title,
  addAction,
  footer,
  ...rowsProps
}: RelatedRecordsPanelProps<Item>) {
  const addButton = addAction && (
    <ActionButton
      variant="text"
      icon="add"
      label="Add"
      accessibilityLabel={addAction.label}
      onPress={addAction.onPress}
    />
  );

  return (
    <Panel title={title} button={addButton} gap="xs">
      <PagedRows {...rowsProps} />
      {footer}
    </Panel>
  );
}
