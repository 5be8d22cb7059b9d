import type { ImportPlan } from '@tankside/domain/spreadsheetImport';
import { ScrollView, StyleSheet } from 'react-native';

import { useScreenDiscardGuard } from '@/components/form';
import { SplitView, usePageInsets } from '@/components/layout';
import { Column, LoadingView, Panel, Pill, Row, Typography } from '@/components/ui';
import { spacing } from '@/theme';
import { formatCount, formatNumber, joinDetails } from '@/utils';

import type { DraftProps } from '../services/importDraft';
import type { ImportReview } from '../services/importReview';
import { ImportPage } from './ImportPage';
import { ImportTotals } from './ImportTotals';
import { ListPanel } from './ListPanel';
import { ProblemList } from './ProblemList';
import { ProtocolEffectRow } from './ProtocolEffectRow';
import { ReviewNotices } from './ReviewNotices';
import { useImportReview } from './useImportReview';
import { OwnerMappingPanel, ProtocolMappingPanel, StatusMappingPanel } from './ValueMappingPanels';

interface ReviewStepProps extends DraftProps {
  onBack: () => void;
  onImport: (plan: ImportPlan) => void;
}

export function ReviewStep({ draft, onChange, onBack, onImport }: ReviewStepProps) {
  const review = useImportReview(draft);
  const rowCount = review?.summary.rowCount ?? 0;
  const importLabel = rowCount > 0 ? `Import ${formatCount(rowCount, 'row')}` : 'Nothing to import';
  useScreenDiscardGuard({ isDirty: rowCount > 0, hasSaved: () => false });

  return (
    <ImportPage
      stepName="Review"
      layout="fixed"
      draft={draft}
      onBack={onBack}
      action={{
        label: review ? importLabel : 'Import',
        isDisabled: rowCount === 0,
        isBusy: review !== undefined && review.draft !== draft,
        onPress: () => review && onImport(review.plan),
      }}
    >
      {review ? (
        <ReviewContent draft={draft} onChange={onChange} review={review} />
      ) : (
        <LoadingView label="Checking every row…" />
      )}
    </ImportPage>
  );
}

function ReviewContent(props: DraftProps & { review: ImportReview }) {
  const { plan, summary, protocolEffects } = props.review;
  const { verticalPadding } = usePageInsets();
  const problemPane = (
    <Column fill gap="xs" style={styles.pane}>
      <Row>
        <Typography variant="heading" role="heading">
          Problems
        </Typography>
        <Pill label={formatNumber(plan.problems.length)} />
      </Row>
      <ProblemList problems={plan.problems} />
    </Column>
  );

  return (
    <SplitView pane={problemPane}>
      <ScrollView
        style={{ marginBottom: -verticalPadding }}
        contentContainerStyle={[styles.content, { paddingBottom: verticalPadding }]}
      >
        <Panel
          title="This import adds"
          accessory={
            <Typography variant="detail" color="muted">
              {joinDetails(
                formatCount(plan.stocks.length, 'stock'),
                plan.racks.length > 0 && formatCount(plan.racks.length, 'new rack'),
                plan.protocols.length > 0 && formatCount(plan.protocols.length, 'new protocol'),
              )}
            </Typography>
          }
        >
          <ImportTotals plan={plan} summary={summary} />
        </Panel>
        <ReviewNotices plan={plan} summary={summary} />
        <StatusMappingPanel {...props} />
        <OwnerMappingPanel {...props} />
        <ProtocolMappingPanel {...props} />
        <ListPanel
          title="Protocol usage after the import"
          description="Archived fish count towards a protocol too."
          items={protocolEffects}
          renderItem={(effect) => <ProtocolEffectRow {...effect} />}
        />
      </ScrollView>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  pane: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
