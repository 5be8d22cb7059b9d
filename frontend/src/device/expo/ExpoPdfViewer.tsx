import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors } from '@/theme';

import type { PdfViewerProps } from '../fileAdapters';

const FIT_WIDTH = 0;

export function ExpoPdfViewer({ uri, onPageChange, onError }: PdfViewerProps) {
  return (
    <Pdf
      style={styles.viewer}
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPageChange?.(1, pageCount)}
      onPageChanged={onPageChange}
      onError={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.page },
});
