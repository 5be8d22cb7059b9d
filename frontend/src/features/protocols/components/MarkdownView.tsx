import { Children, useMemo } from 'react';
import { Linking, View } from 'react-native';
import { useMarkdown, type MarkedStyles } from 'react-native-marked';

import { ErrorBoundary, useFeedback } from '@/components/ui';
import { colors, radii, spacing, textStyles, tones } from '@/theme';

import { replaceNumberOperators } from '../services/replaceNumberOperators';
import { DocumentRenderer } from './DocumentRenderer';

const bodyStyle = { ...textStyles.body, lineHeight: 24, color: colors.text };

const headingStyle = {
  color: colors.text,
  borderBottomWidth: 0,
  paddingBottom: 0,
  marginTop: spacing.lg,
  marginBottom: spacing.xs,
};

const markdownStyles: MarkedStyles = {
  text: bodyStyle,
  li: bodyStyle,
  em: bodyStyle,
  strikethrough: bodyStyle,
  strong: { ...bodyStyle, fontWeight: '700' },
  paragraph: { paddingVertical: spacing.xs },
  h1: { ...textStyles.title, ...headingStyle },
  h2: { ...textStyles.heading, ...headingStyle },
  h3: { ...textStyles.strong, ...headingStyle },
  h4: { ...textStyles.strong, ...headingStyle, color: colors.secondary },
  h5: { ...textStyles.label, ...headingStyle },
  h6: { ...textStyles.label, ...headingStyle, color: colors.secondary },
  link: {
    ...bodyStyle,
    color: colors.primary,
    fontStyle: 'normal',
    textDecorationLine: 'underline',
  },
  blockquote: {
    opacity: 1,
    marginTop: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radii.mark,
    borderLeftColor: tones.success.solid,
    backgroundColor: tones.success.surface,
  },
  codespan: { ...bodyStyle, fontStyle: 'normal', backgroundColor: colors.subtle },
  code: { borderRadius: radii.input, backgroundColor: colors.subtle },
  codeText: bodyStyle,
  hr: { borderBottomColor: colors.border, marginVertical: spacing.md },
};

/** The boundary keeps text that the parser cannot handle from closing the form around its preview. */
export function MarkdownView({ markdown }: { markdown: string }) {
  return (
    <ErrorBoundary>
      <MarkdownBlocks markdown={markdown} />
    </ErrorBoundary>
  );
}

function MarkdownBlocks({ markdown }: { markdown: string }) {
  const { showSnackbar } = useFeedback();
  const renderer = useMemo(
    () =>
      new DocumentRenderer((url) => {
        Linking.openURL(url).catch(() => showSnackbar('No app on this device can open this link'));
      }),
    [showSnackbar],
  );
  const blocks = useMarkdown(replaceNumberOperators(markdown), {
    renderer,
    styles: markdownStyles,
  });
  return <View>{Children.toArray(blocks)}</View>;
}
