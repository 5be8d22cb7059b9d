import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks';
import { openPdf, selectSyncSummary, type OpenedPdf, type RequestResult } from '@/store';

/** An upload makes no change that a pull would report, so a missing file is asked for again. */
const NOT_FOUND_RETRY_MS = 15_000;

/** Opens a PDF, downloading it if needed. `result` is undefined meanwhile. */
export function usePdf(fileRef: string) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector((state) => selectSyncSummary(state).connection === 'offline');
  const [result, setResult] = useState<RequestResult<OpenedPdf>>();
  const [attemptCount, setAttemptCount] = useState(0);
  const isOpen = result?.ok === true;

  useEffect(() => {
    if (isOpen) return;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    void dispatch(openPdf(fileRef)).then((nextResult) => {
      if (!isCurrent) return;
      setResult(nextResult);
      if (!nextResult.ok && nextResult.errorCode === 'notFound')
        timer = setTimeout(() => setAttemptCount(attemptCount + 1), NOT_FOUND_RETRY_MS);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attemptCount, dispatch, fileRef, isOffline, isOpen]);

  function reopenPdf() {
    setResult(undefined);
    setAttemptCount(attemptCount + 1);
  }
  return { result, reopenPdf };
}
