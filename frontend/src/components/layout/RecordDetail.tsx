import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column, Notice, Panel, Row, Typography } from '@/components/ui';

import { DetailPane } from './DetailPane';
import { Page, type PageProps } from './Page';

interface RecordDetailProps {
  /** The title of its own screen. Without one, it fills the pane of a `RecordListPage`. */
  pageTitle?: string;
  title: string;
  /** Shown below the title. */
  badge?: ReactNode;
  /** Says who can change the record, and hides Edit and Delete. */
  readOnlyMessage?: string | false;
  onEdit: () => void;
  onDelete: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** One record's scrolling details, with Edit and Delete. */
export function RecordDetail({
  pageTitle,
  title,
  badge,
  readOnlyMessage,
  onEdit,
  onDelete,
  footer,
  children,
}: RecordDetailProps) {
  const frameProps: Pick<PageProps, 'actions' | 'menuActions' | 'footer'> = {
    actions: [!readOnlyMessage && { label: 'Edit', icon: 'create-outline', onPress: onEdit }],
    menuActions: [
      !readOnlyMessage && {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: onDelete,
      },
    ],
    footer,
  };
  const content = (
    <Column>
      {badge ? <Row>{badge}</Row> : null}
      {children}
      {readOnlyMessage ? (
        <Notice tone="neutral" icon="lock-closed-outline" message={readOnlyMessage} />
      ) : null}
    </Column>
  );
  if (pageTitle === undefined) {
    return (
      <DetailPane title={title} {...frameProps}>
        <ScrollView>{content}</ScrollView>
      </DetailPane>
    );
  }
  return (
    <Page title={pageTitle} isNarrow {...frameProps}>
      <Panel gap="sm">
        <Typography variant="title" role="heading">
          {title}
        </Typography>
        {content}
      </Panel>
    </Page>
  );
}
