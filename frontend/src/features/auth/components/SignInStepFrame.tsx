import type { ReactNode } from 'react';

import { Page } from '@/components/layout';
import { Typography } from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { selectSessionStatus } from '@/store';

import { WelcomeFrame } from './WelcomeFrame';

interface SignInStepFrameProps {
  title: string;
  introduction: string;
  children: ReactNode;
}

/** Matches the screen that the step was opened from: the mode choice, or a page of the solo lab. */
export function SignInStepFrame({ title, introduction, children }: SignInStepFrameProps) {
  const navigation = useLabNavigation();
  const isLabOpen = useAppSelector(selectSessionStatus) === 'ready';
  const content = (
    <>
      <Typography color="secondary">{introduction}</Typography>
      {children}
    </>
  );
  return isLabOpen ? (
    <Page title={title} isNarrow hasScanButton={false}>
      {content}
    </Page>
  ) : (
    <WelcomeFrame title={title} onBack={() => navigation.goBack()}>
      {content}
    </WelcomeFrame>
  );
}
