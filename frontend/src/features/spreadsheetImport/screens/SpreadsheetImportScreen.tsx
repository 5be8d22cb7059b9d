import { canManageFacility } from '@tankside/domain/permissions';
import type { ImportPlan } from '@tankside/domain/spreadsheetImport';
import { useState } from 'react';

import { Page } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useCurrentUser } from '@/hooks';

import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { IMPORT_TITLE } from '../components/ImportPage';
import { ImportStep } from '../components/ImportStep';
import { ReviewStep } from '../components/ReviewStep';
import type { ImportDraft } from '../services/importDraft';

type Step = { name: 'columns' } | { name: 'review' } | { name: 'import'; plan: ImportPlan };

export function SpreadsheetImportScreen() {
  const user = useCurrentUser();
  const [draft, setDraft] = useState<ImportDraft>();
  const [step, setStep] = useState<Step>({ name: 'columns' });

  if (!canManageFacility(user)) {
    return (
      <Page title={IMPORT_TITLE} layout="fixed">
        <EmptyView
          icon="lock-closed-outline"
          tone="neutral"
          title="Only managers can import"
          message="Give the spreadsheet to a facility manager or an admin."
        />
      </Page>
    );
  }
  if (!draft) return <FileStep onRead={setDraft} />;

  const openReview = () => setStep({ name: 'review' });
  switch (step.name) {
    case 'columns':
      return (
        <ColumnsStep
          draft={draft}
          onChange={setDraft}
          onBack={() => setDraft(undefined)}
          onContinue={openReview}
        />
      );
    case 'review':
      return (
        <ReviewStep
          draft={draft}
          onChange={setDraft}
          onBack={() => setStep({ name: 'columns' })}
          onImport={(plan) => setStep({ name: 'import', plan })}
        />
      );
    case 'import':
      return <ImportStep draft={draft} plan={step.plan} onReview={openReview} />;
  }
}
