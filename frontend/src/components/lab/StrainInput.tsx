import { nameSchema, type Strain } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import {
  createStrain,
  findSimilarStrain,
  isStrainQueryLongEnough,
  listStrains,
  searchStrains,
} from '@tankside/domain/strains';
import { useState } from 'react';

import { getErrorMessage, PickerInput, type SelectProps } from '@/components/form';
import { EmptyView, ListRow, Notice, OptionSheet } from '@/components/ui';
import { useCurrentUser, useLabState, useRunCommand } from '@/hooks';
import { joinDetails } from '@/utils';

interface StrainSuggestions {
  /** These strains are listed first until the user searches. */
  suggestedIds?: readonly string[];
}

/** Picks a strain by search. A manager can also create the strain that they typed. */
export function StrainInput({
  value,
  onChange,
  isOptional,
  suggestedIds,
  ...inputProps
}: SelectProps & StrainSuggestions) {
  const state = useLabState();
  return (
    <PickerInput
      {...inputProps}
      valueText={state.strain.get(value)?.name}
      onClear={isOptional ? () => onChange(null) : undefined}
      renderPicker={(closePicker) => (
        <StrainSheet
          title={inputProps.label}
          selectedId={value}
          suggestedIds={suggestedIds}
          onPick={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}

export interface RecordSheetProps {
  title: string;
  selectedId?: string | null;
  /** Called after the sheet closes. */
  onPick: (id: string) => void;
  onClose: () => void;
}

function describeStrain({ id, name, alleles, aliases }: Strain) {
  return { key: id, title: name, subtitle: joinDetails(...alleles, ...aliases) };
}

export function StrainSheet({
  title,
  selectedId,
  suggestedIds = [],
  onPick,
  onClose,
}: RecordSheetProps & StrainSuggestions) {
  const state = useLabState();
  const canCreate = canManageFacility(useCurrentUser());
  const runCommand = useRunCommand();
  const [saveError, setSaveError] = useState<string>();

  function pickStrain(strainId: string) {
    onClose();
    onPick(strainId);
  }

  async function createAndPickStrain(name: string) {
    const result = await runCommand(createStrain, { name });
    if (result.ok) pickStrain(result.value.strainId);
    else
      setSaveError(
        getErrorMessage(result.errorCode, {
          strainNameTaken: { message: 'This strain already exists.' },
        }).message,
      );
  }

  function renderCreateRow(query: string) {
    const { data: name } = nameSchema.safeParse(query);
    if (!canCreate || name === undefined || findSimilarStrain(state, name)) return null;
    return (
      <>
        <ListRow
          icon="add"
          title={`Create “${name}”`}
          subtitle="Add it as a new strain"
          hasChevron={false}
          onPress={() => void createAndPickStrain(name)}
        />
        {saveError !== undefined && <Notice tone="error" message={saveError} />}
      </>
    );
  }

  function listOptions(query: string) {
    if (!isStrainQueryLongEnough(query)) {
      const suggestedStrains = suggestedIds.flatMap((id) => state.strain.getUndeleted(id) ?? []);
      return [...new Set([...suggestedStrains, ...listStrains(state)])];
    }
    const matches = searchStrains(state, query);
    const similarStrain = findSimilarStrain(state, query);
    return similarStrain && !matches.includes(similarStrain)
      ? [similarStrain, ...matches]
      : matches;
  }

  return (
    <OptionSheet
      title={title}
      searchLabel="Search strains"
      listOptions={listOptions}
      describeOption={describeStrain}
      selectedKey={selectedId}
      renderHeader={renderCreateRow}
      renderEmpty={(query) => (
        <EmptyView
          icon="git-branch-outline"
          title={query.trim() === '' ? 'No strains yet' : 'No strain by that name'}
          message={
            canCreate
              ? 'Type the full name above, then tap Create.'
              : 'Ask a facility manager to add the strain.'
          }
        />
      )}
      onPick={(strain) => pickStrain(strain.id)}
      onClose={onClose}
    />
  );
}
