import { useState, type ReactNode } from 'react';

import { colors } from '@/theme';

import { DividedRows } from './DividedRows';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RecordList } from './RecordList';
import { SearchBox } from './SearchBox';
import { Sheet, type SheetProps } from './Sheet';
import { NoMatchesView } from './StatusViews';

export interface OptionDescription {
  key: string;
  title: string;
  subtitle?: string;
}

interface OptionListProps<Item> {
  /** Returns the options that match `query`; all of them for an empty query. */
  listOptions: (query: string) => readonly Item[];
  describeOption: (item: Item) => OptionDescription;
  selectedKey?: string | null;
  onPick: (item: Item) => void;
  /** Without it the list is short: it has no search box and is not virtualized. */
  searchLabel?: string;
  /** Renders a row above the options, such as "None" or "Create". */
  renderHeader?: (query: string) => ReactNode;
  /** Replaces the default "No matches". */
  renderEmpty?: (query: string) => ReactNode;
}

export function OptionSheet<Item>({
  title,
  subtitle,
  onClose,
  ...listProps
}: OptionListProps<Item> & Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>) {
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      size={listProps.searchLabel ? 'tall' : 'content'}
      onClose={onClose}
    >
      <OptionList {...listProps} />
    </Sheet>
  );
}

function OptionList<Item>({
  listOptions,
  describeOption,
  selectedKey,
  onPick,
  searchLabel,
  renderHeader,
  renderEmpty = () => <NoMatchesView />,
}: OptionListProps<Item>) {
  const [query, setQuery] = useState('');
  const options = listOptions(query);

  function renderOption(item: Item) {
    const { key, title, subtitle } = describeOption(item);
    const checkmark = key === selectedKey && (
      <Icon name="checkmark-circle" size={22} color={colors.primary} />
    );
    return (
      <ListRow
        key={key}
        title={title}
        subtitle={subtitle}
        query={query}
        trailing={checkmark}
        hasChevron={false}
        onPress={() => onPick(item)}
      />
    );
  }

  if (searchLabel === undefined) {
    if (options.length === 0) return renderEmpty(query);
    return (
      <DividedRows>
        {renderHeader?.(query)}
        {options.map(renderOption)}
      </DividedRows>
    );
  }
  return (
    <>
      <SearchBox label={searchLabel} value={query} onChange={setQuery} />
      {renderHeader?.(query)}
      {options.length === 0 ? (
        renderEmpty(query)
      ) : (
        <RecordList
          data={options}
          separator="line"
          keyExtractor={(item) => describeOption(item).key}
          renderItem={({ item }) => renderOption(item)}
        />
      )}
    </>
  );
}
