import { usePreventRemove } from '@react-navigation/native';
import { summarizePlan, type ImportPlan } from '@tankside/domain/spreadsheetImport';
import { useMemo } from 'react';

import { Meter, Notice, Typography, useFeedback } from '@/components/ui';
import { formatCount, formatNumber } from '@/utils';

import type { ImportDraft } from '../services/importDraft';
import { FinishedStep } from './FinishedStep';
import { HeroPanel } from './HeroPanel';
import { ImportPage } from './ImportPage';
import { useImportRun } from './useImportRun';

interface ImportStepProps {
  draft: ImportDraft;
  plan: ImportPlan;
  onReview: () => void;
}

export function ImportStep({ draft, plan, onReview }: ImportStepProps) {
  const { showSnackbar } = useFeedback();
  const { outcome, savedRowCount, stopRun } = useImportRun(plan);
  const summary = useMemo(() => summarizePlan(plan), [plan]);
  const isRunning = outcome.status === 'running';
  usePreventRemove(isRunning, () => showSnackbar('Stop the import before you leave.'));

  if (outcome.status === 'finished')
    return <FinishedStep draft={draft} plan={plan} summary={summary} />;

  return (
    <ImportPage
      stepName="Import"
      isNarrow
      draft={draft}
      action={
        isRunning
          ? { label: 'Stop', variant: 'secondary', onPress: stopRun }
          : { label: 'Review the remaining rows', onPress: onReview }
      }
    >
      {outcome.status === 'stopped' && outcome.errorMessage !== undefined && (
        <Notice tone="error" message={outcome.errorMessage} />
      )}
      <HeroPanel
        icon={isRunning ? 'download-outline' : 'pause'}
        tone={isRunning ? 'success' : 'warning'}
        title={isRunning ? 'Importing…' : 'Import stopped'}
        message="Saved rows are kept. Importing the same file again adds only the rest."
      >
        <Meter label="Rows saved" ratio={savedRowCount / summary.rowCount} />
        <Typography variant="strong" align="center">
          {`${formatNumber(savedRowCount)} of ${formatCount(summary.rowCount, 'row')} saved`}
        </Typography>
      </HeroPanel>
    </ImportPage>
  );
}
