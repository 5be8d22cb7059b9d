import { HEALTH_SIGNS } from '@tankside/domain/health';
import { createSearch } from '@tankside/domain/search';

import { PickerInput, type InputProps } from '@/components/form';
import { ListRow, OptionSheet } from '@/components/ui';

const SIGN_OPTIONS = HEALTH_SIGNS.map((sign) => ({ key: sign, title: sign }));
const searchSigns = createSearch<(typeof SIGN_OPTIONS)[number]>((option) => [option.title]);

/** Picks a common health sign, or takes the user's own words. An empty value is no sign. */
export function SignInput({ value, onChange, ...inputProps }: InputProps<string>) {
  function renderPicker(closePicker: () => void) {
    function pickSign(sign: string) {
      closePicker();
      onChange(sign);
    }
    return (
      <OptionSheet
        title="What did you see?"
        searchLabel="Search, or type your own"
        listOptions={(query) => searchSigns(SIGN_OPTIONS, query)}
        describeOption={(option) => option}
        selectedKey={value}
        renderHeader={(query) =>
          query.trim() !== '' && (
            <ListRow
              icon="create-outline"
              title={`Use “${query.trim()}”`}
              hasChevron={false}
              onPress={() => pickSign(query.trim())}
            />
          )
        }
        renderEmpty={() => null}
        onPick={(option) => pickSign(option.title)}
        onClose={closePicker}
      />
    );
  }

  return (
    <PickerInput
      {...inputProps}
      valueText={value === '' ? undefined : value}
      onClear={() => onChange('')}
      renderPicker={renderPicker}
    />
  );
}
