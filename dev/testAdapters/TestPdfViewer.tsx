import { Text } from 'react-native';

import type { PdfViewerProps } from '@/device';

/** Shows `uri`. `fireEvent(element, 'error')` and `fireEvent(element, 'pageChange', 1, 3)` reach the props. */
export function TestPdfViewer({ uri }: PdfViewerProps) {
  return <Text aria-label="PDF document">{uri}</Text>;
}
