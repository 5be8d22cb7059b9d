import { Page } from '@/components/layout';
import { Column, Grid, IconDisc, Panel, Row, Typography } from '@/components/ui';
import { useLayout } from '@/theme';

import { SignInForm } from '../components/SignInForm';

const OUTCOMES = [
  {
    icon: 'cloud-upload-outline',
    title: 'An empty lab receives your rack',
    message: 'If you are its manager or admin, your tanks, stocks and history move to the server.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Otherwise nothing is uploaded',
    message: 'You join the lab as it is, and your rack stays on this device.',
  },
] as const;

/** Signs in from solo mode. */
export function ConnectServerScreen() {
  const { isWide } = useLayout();
  return (
    <Page title="Connect to lab server" isNarrow={!isWide} hasScanButton={false}>
      <Grid columnCount={isWide ? 2 : 1}>
        <Panel title="What happens to your rack">
          {OUTCOMES.map(({ icon, title, message }) => (
            <Row key={title} gap="md" align="flex-start">
              <IconDisc icon={icon} />
              <Column gap="none" fill>
                <Typography variant="strong">{title}</Typography>
                <Typography variant="detail" color="muted">
                  {message}
                </Typography>
              </Column>
            </Row>
          ))}
        </Panel>
        <Panel title="Sign in">
          <SignInForm />
        </Panel>
      </Grid>
    </Page>
  );
}
