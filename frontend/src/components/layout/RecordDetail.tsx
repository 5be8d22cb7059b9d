import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Panel, Row, Typography } from '@/components/ui';
import { spacing } from '@/theme';

import { Page } from './Page';

export interface RecordDetailProps {
  /** The title of its own screen. Without one, it fills the pane of a `RecordListPage`. */
  pageTitle?: string;
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** One record's details above its actions. */
export function RecordDetail({ pageTitle, title, accessory, footer, children }: RecordDetailProps) {
  const content = (
    <>
      <Row justify="space-between">
        <Typography variant="heading" role="heading">
          {title}
        </Typography>
        {accessory}
      </Row>
      {children}
    </>
  );
  if (pageTitle !== undefined) {
    return (
      <Page title={pageTitle} isNarrow footer={footer}>
        <Panel>{content}</Panel>
      </Page>
    );
  }
  return (
    <>
      <ScrollView contentContainerStyle={styles.section}>{content}</ScrollView>
      <Column style={styles.section}>{footer}</Column>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
});
