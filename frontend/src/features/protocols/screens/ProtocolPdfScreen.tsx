import { MissingRecordPage, Page } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { PdfReader } from '../components/PdfReader';

export function ProtocolPdfScreen({ route }: ScreenProps<'ProtocolPdf'>) {
  const protocol = useLabState().protocol.getUndeleted(route.params.protocolId);
  if (!protocol?.fileRef) return <MissingRecordPage recordName="File" />;
  return (
    <Page title={protocol.title} subtitle={protocol.fileName} layout="fixed">
      <PdfReader key={protocol.fileRef} fileRef={protocol.fileRef} />
    </Page>
  );
}
