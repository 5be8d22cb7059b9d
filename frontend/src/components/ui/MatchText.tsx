import { findMatchRange } from '@tankside/domain/search';
import { StyleSheet, Text } from 'react-native';

import { colors } from '@/theme';

import { Typography, type TypographyProps } from './Typography';

interface MatchTextProps extends Omit<TypographyProps, 'children'> {
  text: string;
  query?: string;
}

/** Shows `text` with the match of `query` highlighted. */
export function MatchText({ text, query = '', ...typographyProps }: MatchTextProps) {
  const range = findMatchRange(text, query);
  if (!range) return <Typography {...typographyProps}>{text}</Typography>;
  return (
    <Typography {...typographyProps}>
      {text.slice(0, range.start)}
      <Text style={styles.match}>{text.slice(range.start, range.end)}</Text>
      {text.slice(range.end)}
    </Typography>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.highlight, color: colors.primaryDark },
});
