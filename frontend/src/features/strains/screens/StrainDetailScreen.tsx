import type { Strain } from '@tankside/domain/model';

import { MissingRecordPage, Page } from '@/components/layout';
import { Column, Grid, Panel, Typography } from '@/components/ui';
import { LinkedToolsPanel } from '@/features/bioTools';
import { useLabState } from '@/hooks';
import { useLabNavigation, type ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { StrainStocksPanel } from '../components/StrainStocksPanel';
import { StrainSummary } from '../components/StrainSummary';
import { useStrainActions } from '../components/useStrainActions';

export function StrainDetailScreen({ route }: ScreenProps<'StrainDetail'>) {
  const strain = useLabState().strain.getUndeleted(route.params.strainId);
  return strain ? <StrainPage strain={strain} /> : <MissingRecordPage recordName="Strain" />;
}

function StrainPage({ strain }: { strain: Strain }) {
  const navigation = useLabNavigation();
  const { isWide } = useLayout();
  const { editAction, menuActions } = useStrainActions(strain, () => navigation.goBack());
  const toolsPanel = <LinkedToolsPanel strainId={strain.id} />;

  return (
    <Page title="Strain" actions={[editAction]} menuActions={menuActions}>
      <Grid columnCount={isWide ? 2 : 1}>
        <Column>
          <Panel>
            <Typography variant="title" role="heading">
              {strain.name}
            </Typography>
            <StrainSummary strain={strain} />
          </Panel>
          {isWide && toolsPanel}
        </Column>
        <StrainStocksPanel strainId={strain.id} />
      </Grid>
      {!isWide && toolsPanel}
    </Page>
  );
}
