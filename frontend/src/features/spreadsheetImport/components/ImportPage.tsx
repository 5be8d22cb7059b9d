import { Page, type PageProps } from '@/components/layout';
import { ActionButton, Row, type ActionButtonProps } from '@/components/ui';
import { useLayout } from '@/theme';
import { formatCount, joinDetails } from '@/utils';

import type { ImportDraft } from '../services/importDraft';
import { Stepper } from './Stepper';

export const IMPORT_TITLE = 'Import a spreadsheet';

const STEP_NAMES = ['File', 'Columns', 'Review', 'Import'] as const;

interface ImportPageProps extends Pick<PageProps, 'layout' | 'isNarrow' | 'children'> {
  stepName: (typeof STEP_NAMES)[number];
  isFinished?: boolean;
  draft?: ImportDraft;
  action: ActionButtonProps;
  onBack?: () => void;
}

/** The frame of every step: the stepper above, and the step's buttons below. */
export function ImportPage({
  stepName,
  isFinished,
  isNarrow,
  draft,
  action,
  onBack,
  children,
  ...pageProps
}: ImportPageProps) {
  const { isWide } = useLayout();
  return (
    <Page
      {...pageProps}
      title={IMPORT_TITLE}
      subtitle={
        draft
          ? joinDetails(draft.fileName, formatCount(draft.table.rows.length, 'row'))
          : 'Strains, stocks and tanks'
      }
      isNarrow={isNarrow || !isWide}
      hasScanButton={false}
      footer={
        <Row>
          {onBack && (
            <ActionButton
              label="Back"
              accessibilityLabel="Back one step"
              variant="secondary"
              onPress={onBack}
            />
          )}
          <ActionButton {...action} fill />
        </Row>
      }
    >
      <Stepper stepNames={STEP_NAMES} currentName={stepName} isFinished={isFinished} />
      {children}
    </Page>
  );
}
