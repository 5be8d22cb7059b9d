import type { ComponentProps } from 'react';

import { Column, RecordList } from '@/components/ui';

import { usePageInsets } from './usePageInsets';

/** The last child of a `fixed` page. Its rows scroll through the page's bottom padding. */
export function PageList<Item>(listProps: ComponentProps<typeof RecordList<Item>>) {
  const { verticalPadding } = usePageInsets();
  return (
    <Column fill style={{ marginBottom: -verticalPadding }}>
      <RecordList contentContainerStyle={{ paddingBottom: verticalPadding }} {...listProps} />
    </Column>
  );
}
