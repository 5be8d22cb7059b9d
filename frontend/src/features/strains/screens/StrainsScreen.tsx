import { canManageFacility } from '@tankside/domain/permissions';
import {
  isStrainQueryLongEnough,
  listStrains,
  MAX_STRAIN_RESULT_COUNT,
  MIN_STRAIN_QUERY_LENGTH,
  searchStrains,
} from '@tankside/domain/strains';

import { RecordListPage } from '@/components/layout';
import { EmptyView, type Action } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils';

import { StrainPane } from '../components/StrainPane';
import { StrainRow } from '../components/StrainRow';
import { useRenewalStrainIds } from '../components/useRenewalStrainIds';

function describeResults(query: string, resultCount: number): string {
  if (query.trim() === '') return 'All strains';
  if (!isStrainQueryLongEnough(query))
    return `Type at least ${MIN_STRAIN_QUERY_LENGTH} characters to search`;
  if (resultCount === MAX_STRAIN_RESULT_COUNT) return `Best ${resultCount} matches`;
  return formatCount(resultCount, 'match', 'matches');
}

export function StrainsScreen({ navigation }: ScreenProps<'Strains'>) {
  const state = useLabState();
  const strains = listStrains(state);
  const renewalStrainIds = useRenewalStrainIds();
  const addAction: Action | false = canManageFacility(useCurrentUser()) && {
    label: 'New strain',
    icon: 'add',
    onPress: () => navigation.navigate('StrainForm'),
  };
  const emptyMessage = addAction
    ? 'Add the lines that your lab keeps, such as AB or Tg(fli1:EGFP).'
    : 'Ask a facility manager to add the lines that your lab keeps.';

  return (
    <RecordListPage
      title="Strains"
      subtitle={formatCount(strains.length, 'strain')}
      addAction={addAction || []}
      searchLabel="Search strains"
      searchPlaceholder="Name, allele or alias"
      listItems={(query) =>
        isStrainQueryLongEnough(query) ? searchStrains(state, query) : strains
      }
      describeResults={describeResults}
      renderRow={(strain, rowProps) => (
        <StrainRow
          {...rowProps}
          strain={strain}
          isDueForRenewal={renewalStrainIds.has(strain.id)}
        />
      )}
      renderPane={(strain) => <StrainPane strain={strain} />}
      onOpen={(strain) => navigation.navigate('StrainDetail', { strainId: strain.id })}
      emptyView={
        strains.length === 0 && (
          <EmptyView
            icon="git-branch-outline"
            title="No strains yet"
            message={emptyMessage}
            action={addAction}
          />
        )
      }
    />
  );
}
