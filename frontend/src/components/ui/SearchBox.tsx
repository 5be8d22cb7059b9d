import { IconAction } from './IconAction';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  /** Also the placeholder, unless one is given. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchBox({ label, placeholder = label, value, onChange }: SearchBoxProps) {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconAction
            label="Clear search"
            icon="close-circle"
            color="muted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
