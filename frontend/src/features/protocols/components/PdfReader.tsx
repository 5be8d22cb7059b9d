import { canManageFacility } from '@tankside/domain/permissions';
import { useState } from 'react';

import {
  Column,
  EmptyView,
  FailureView,
  LoadingView,
  Notice,
  Panel,
  Typography,
} from '@/components/ui';
import { useAdapters } from '@/device';
import { useAppSelector, useCurrentUser, useLab } from '@/hooks';
import { selectUploadStatus, type RequestErrorCode } from '@/store';

import { usePdf } from './usePdf';

/** Fills its parent. Give it `fileRef` as its key too. */
export function PdfReader({ fileRef }: { fileRef: string }) {
  const { PdfViewer } = useAdapters();
  const { result, reopenPdf } = usePdf(fileRef);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [pageText, setPageText] = useState<string>();

  if (!result) return <LoadingView label="Getting the PDF…" />;
  if (!result.ok) return <MissingPdfView errorCode={result.errorCode} onRetry={reopenPdf} />;
  if (isUnreadable) {
    return (
      <FailureView
        title="This PDF cannot be shown"
        message="It may be damaged or need a password. A manager can attach another copy."
        onRetry={() => setIsUnreadable(false)}
      />
    );
  }

  return (
    <Column fill gap="sm">
      {result.value.needsUpload && <UploadNotice fileRef={fileRef} />}
      <Panel fill padding="none">
        <PdfViewer
          uri={result.value.uri}
          onPageChange={(pageNumber, pageCount) =>
            setPageText(`Page ${pageNumber} of ${pageCount}`)
          }
          onError={() => setIsUnreadable(true)}
        />
      </Panel>
      {pageText !== undefined && (
        <Typography variant="detail" color="muted" align="center">
          {pageText}
        </Typography>
      )}
    </Column>
  );
}

function UploadNotice({ fileRef }: { fileRef: string }) {
  const status = useAppSelector((state) => selectUploadStatus(state, fileRef));
  const canUpload = canManageFacility(useCurrentUser());
  const icon = 'cloud-upload-outline';

  switch (status) {
    case 'uploaded':
      return null;
    case 'uploading':
      return <Notice tone="info" icon={icon} message="Uploading this PDF to the lab server…" />;
    case 'failed':
      return (
        <Notice
          tone="warning"
          title="The upload did not finish."
          message="This PDF is only on this device. The app keeps trying."
        />
      );
    case undefined:
      return (
        <Notice
          tone="warning"
          icon={icon}
          title="Waiting to upload."
          message={
            canUpload
              ? 'Others can read this PDF once this device is online.'
              : 'Others can read this PDF once a manager signs in on this device.'
          }
        />
      );
  }
}

function MissingPdfView({
  errorCode,
  onRetry,
}: {
  errorCode: RequestErrorCode;
  onRetry: () => void;
}) {
  const isSolo = useLab().mode === 'solo';
  const retryAction = { label: 'Try again', icon: 'refresh', onPress: onRetry } as const;

  if (errorCode === 'storageFailed') {
    return (
      <FailureView
        title="Could not open this PDF"
        message="Free up some storage space on this device, then try again."
        onRetry={onRetry}
      />
    );
  }
  if (isSolo) {
    return (
      <EmptyView
        icon="document-outline"
        tone="neutral"
        title="This PDF is not on this device"
        message="Edit the document and attach the file again."
      />
    );
  }
  if (errorCode === 'notFound') {
    return (
      <EmptyView
        icon="cloud-upload-outline"
        tone="info"
        title="Not uploaded yet"
        message="This PDF is still on the device that it was added on. It opens here once that device has been online."
        secondaryAction={retryAction}
      />
    );
  }
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="warning"
      title="Not downloaded yet"
      message="The lab server cannot be reached. Once you have opened a PDF, it stays on this device for offline reading."
      secondaryAction={retryAction}
    />
  );
}
