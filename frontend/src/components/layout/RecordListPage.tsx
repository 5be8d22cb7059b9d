import { useState, type ReactElement, type ReactNode } from 'react';

import {
  ActionButton,
  Column,
  EmptyView,
  NoMatchesView,
  Row,
  SearchBox,
  SectionLabel,
  type Action,
  type ListRowProps,
} from '@/components/ui';
import { spacing, useLayout } from '@/theme';

import { Page } from './Page';
import { PageList } from './PageList';
import { SplitView } from './SplitView';

const PANE_WIDTH = 400;

export type RecordRowProps = Pick<ListRowProps, 'variant' | 'query' | 'isSelected' | 'onPress'>;

interface RecordListPageProps<Item> {
  title: string;
  subtitle: string;
  /** A list offers several kinds of record; it is empty for a role that cannot add any. */
  addAction: Action | readonly Action[];
  searchLabel: string;
  searchPlaceholder: string;
  /** Shown below the search box. */
  filters?: ReactNode;
  listItems: (query: string) => readonly Item[];
  /** Returns the line above the list, such as "4 matches". */
  describeResults?: (query: string, itemCount: number) => string;
  /** Consecutive items with the same label form a section. */
  getSectionLabel?: (item: Item) => string;
  renderRow: (item: Item, rowProps: RecordRowProps) => ReactElement;
  /** Renders the selected item beside the list, on a landscape tablet. */
  renderPane: (item: Item) => ReactNode;
  paneWidth?: number;
  /** Opens an item where there is no pane. */
  onOpen: (item: Item) => void;
  /** Replaces the list and its controls, unless it is false. */
  emptyView: ReactElement | false;
}

/** A searchable list of records, with a detail pane where there is room. */
export function RecordListPage<Item extends { id: string }>({
  title,
  subtitle,
  addAction,
  searchLabel,
  searchPlaceholder,
  filters,
  listItems,
  describeResults,
  getSectionLabel,
  renderRow,
  renderPane,
  paneWidth = PANE_WIDTH,
  onOpen,
  emptyView,
}: RecordListPageProps<Item>) {
  const { isWide, isPortraitPhone } = useLayout();
  const hasFooter = isPortraitPhone;
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  if (emptyView)
    return (
      <Page title={title} layout="fixed">
        {emptyView}
      </Page>
    );

  const addActions = [addAction]
    .flat()
    .map((action) => ({ ...action, icon: action.icon ?? 'add' }));
  const items = listItems(query);
  const selectedItem = isWide ? (items.find(({ id }) => id === selectedId) ?? items[0]) : undefined;
  // The pane keeps its item when an edit reorders the list.
  if (selectedItem && selectedItem.id !== selectedId) setSelectedId(selectedItem.id);

  function renderItem({ item, index }: { item: Item; index: number }) {
    const previousItem = items[index - 1];
    const label = getSectionLabel?.(item);
    const isSectionStart = !previousItem || getSectionLabel?.(previousItem) !== label;
    return (
      <Column gap="sm" style={isSectionStart && index > 0 && { paddingTop: spacing.md }}>
        {isSectionStart && label !== undefined && <SectionLabel>{label}</SectionLabel>}
        {renderRow(item, {
          variant: 'card',
          query,
          isSelected: item === selectedItem,
          onPress: () => (isWide ? setSelectedId(item.id) : onOpen(item)),
        })}
      </Column>
    );
  }

  return (
    <Page
      title={title}
      subtitle={subtitle}
      layout="fixed"
      actions={hasFooter ? [] : addActions}
      footer={
        hasFooter &&
        addActions.length > 0 && (
          <Row wrap>
            {addActions.map((action) => (
              <ActionButton key={action.label} fill {...action} />
            ))}
          </Row>
        )
      }
    >
      <SplitView
        paneWidth={paneWidth}
        pane={
          selectedItem ? (
            <Column key={selectedItem.id} fill gap="none">
              {renderPane(selectedItem)}
            </Column>
          ) : (
            <EmptyView
              icon="reader-outline"
              tone="neutral"
              title="Nothing selected"
              message="Details show here once the list has a match."
            />
          )
        }
      >
        <SearchBox
          label={searchLabel}
          placeholder={searchPlaceholder}
          value={query}
          onChange={setQuery}
        />
        {filters}
        {describeResults && items.length > 0 && (
          <SectionLabel>{describeResults(query, items.length)}</SectionLabel>
        )}
        {items.length === 0 ? (
          <NoMatchesView
            message={query === '' ? 'Nothing is listed under this filter.' : undefined}
          />
        ) : (
          <PageList
            data={items}
            scrollResetKey={query}
            keyExtractor={(item) => item.id}
            renderItem={renderItem}
          />
        )}
      </SplitView>
    </Page>
  );
}
