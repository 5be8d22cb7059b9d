import { useState } from 'react';

import { ListRow, Notice, SectionLabel } from '@/components/ui';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils';

import type { ImportReview } from '../services/importReview';
import { HeroPanel } from './HeroPanel';
import { ImportPage } from './ImportPage';
import { ImportTotals } from './ImportTotals';
import { PlaceTanksRow } from './PlaceTanksRow';
import { ReviewListSheet } from './ReviewListSheet';

export function FinishedStep({
  draft,
  plan,
  summary,
}: Pick<ImportReview, 'draft' | 'plan' | 'summary'>) {
  const navigation = useLabNavigation();
  const [areProblemsOpen, setAreProblemsOpen] = useState(false);
  const { tanks, rowCount, errorCount } = summary;

  return (
    <ImportPage
      stepName="Import"
      isFinished
      isNarrow
      draft={draft}
      action={{ label: 'Done', onPress: () => navigation.goBack() }}
    >
      <HeroPanel
        icon="checkmark"
        title="Import finished"
        message={`${formatCount(rowCount, 'row is', 'rows are')} now in your lab.`}
      >
        <ImportTotals plan={plan} summary={summary} />
      </HeroPanel>
      {errorCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(errorCount, 'row was', 'rows were')} left out.`}
          message="Correct the file and import it again."
          action={{ label: 'Show problems', onPress: () => setAreProblemsOpen(true) }}
        />
      )}
      {tanks.length > 0 && (
        <>
          <SectionLabel>Next steps</SectionLabel>
          <PlaceTanksRow />
          <ListRow
            variant="card"
            icon="print-outline"
            title={`Print ${formatCount(tanks.length, 'label')}`}
            subtitle="A scan then opens each tank"
            onPress={() =>
              navigation.navigate('PrintLabels', { tankIds: tanks.map(({ id }) => id) })
            }
          />
        </>
      )}
      {plan.protocols.length > 0 && (
        <ListRow
          variant="card"
          icon="shield-checkmark-outline"
          title={`Complete ${formatCount(plan.protocols.length, 'new protocol')}`}
          subtitle="Enter the approved number of fish and the expiry date"
          onPress={() => navigation.navigate('Protocols')}
        />
      )}
      {areProblemsOpen && (
        <ReviewListSheet
          listName="problems"
          plan={plan}
          summary={summary}
          onClose={() => setAreProblemsOpen(false)}
        />
      )}
    </ImportPage>
  );
}
