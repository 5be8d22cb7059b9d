import { countLabelsPerPage, LABEL_FORMATS, planLabels } from '@tankside/domain/labels';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/layout';
import { Column, EmptyView, LoadingView } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { sizes, useLayout } from '@/theme';

import { LabelOptions } from '../components/LabelOptions';
import { LabelPreview, RollPreview } from '../components/LabelPreview';
import { PrintButtons } from '../components/PrintButtons';
import { MAX_LABELS_PER_JOB, PrintJobPanel } from '../components/PrintJobPanel';
import { SkippedLabelNotices } from '../components/SkippedLabelNotices';
import { StartPositionPanel } from '../components/StartPositionPanel';
import { useLabelPreferences } from '../components/useLabelPreferences';
import { createLabelDocument } from '../services/createLabelDocument';
import type { LabelPreferences } from '../services/labelPreferences';
import { formatJobSize } from '../services/labelText';

const TITLE = 'Print labels';

export function PrintLabelsScreen({ route, navigation }: ScreenProps<'PrintLabels'>) {
  const { tankIds } = route.params;
  const state = useLabState();
  const { preferences, savePreferences } = useLabelPreferences();

  if (!tankIds.some((tankId) => state.tank.getUndeleted(tankId))) {
    return (
      <Page title={TITLE} layout="fixed">
        <EmptyView
          icon="pricetag-outline"
          title="No tanks to label"
          message="Create a tank on the rack, then print its label."
          secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Page>
    );
  }
  if (!preferences) {
    return (
      <Page title={TITLE} layout="fixed">
        <LoadingView />
      </Page>
    );
  }
  return <LabelsPage tankIds={tankIds} preferences={preferences} onChange={savePreferences} />;
}

interface LabelsPageProps {
  tankIds: readonly string[];
  preferences: LabelPreferences;
  onChange: (preferences: LabelPreferences) => void;
}

function LabelsPage({ tankIds, preferences, onChange }: LabelsPageProps) {
  const state = useLabState();
  const { isWide } = useLayout();
  const [startIndex, setStartIndex] = useState(0);
  const [jobOffset, setJobOffset] = useState(0);
  const jobTankIds = useMemo(
    () => tankIds.slice(jobOffset, jobOffset + MAX_LABELS_PER_JOB),
    [tankIds, jobOffset],
  );
  const { formatId, barcodeKind } = preferences;
  const format = LABEL_FORMATS[formatId];
  const design = useMemo(() => ({ format, barcodeKind }), [format, barcodeKind]);
  const { labels, skippedTanks } = useLabQuery(planLabels, jobTankIds, design);
  const hasLabels = labels.length > 0;
  const isSheet = countLabelsPerPage(format) > 1;

  function changePreferences(nextPreferences: LabelPreferences) {
    if (nextPreferences.formatId !== formatId) setStartIndex(0);
    onChange(nextPreferences);
  }

  return (
    <Page
      title={TITLE}
      subtitle={formatJobSize(labels.length, format, startIndex)}
      footer={
        hasLabels && (
          <PrintButtons
            labelCount={labels.length}
            createDocument={() => createLabelDocument(state, labels, design, startIndex)}
          />
        )
      }
    >
      <PrintJobPanel tankCount={tankIds.length} value={jobOffset} onChange={setJobOffset} />
      <SkippedLabelNotices
        skippedTanks={skippedTanks}
        barcodeKind={barcodeKind}
        onChooseQr={() => onChange({ formatId, barcodeKind: 'qr' })}
      />
      <Column style={isWide && styles.wideLayout}>
        <Column fill={isWide}>
          <LabelPreview labels={labels} design={design} />
          <LabelOptions value={preferences} onChange={changePreferences} />
        </Column>
        {hasLabels && (
          <Column style={isWide && styles.pane}>
            {isSheet ? (
              <StartPositionPanel
                format={format}
                labels={labels}
                startIndex={startIndex}
                onChange={setStartIndex}
              />
            ) : (
              <RollPreview labels={labels} design={design} />
            )}
          </Column>
        )}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  wideLayout: { flexDirection: 'row' },
  pane: { width: sizes.detailPane },
});
