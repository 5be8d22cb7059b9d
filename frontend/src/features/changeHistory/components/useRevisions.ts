import type { HistoryParams, HistoryQuery, HistoryResponse } from '@tankside/domain/api';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks';
import { loadHistoryPage, selectPullCount, type RequestErrorCode } from '@/store';

interface LoadedPages extends HistoryResponse {
  /** The last query that was answered. */
  query: HistoryQuery | null;
  errorCode: RequestErrorCode | null;
}

const NO_PAGES: LoadedPages = { revisions: [], nextCursor: null, query: null, errorCode: null };

/** Loads a record's revisions a page at a time, newest first. Key its component by `recordId`. */
export function useRevisions({ recordType, recordId }: HistoryParams) {
  const dispatch = useAppDispatch();
  const pullCount = useAppSelector(selectPullCount);
  const [request, setRequest] = useState<{ query: HistoryQuery; pullCount: number }>({
    query: {},
    pullCount,
  });
  const [pages, setPages] = useState(NO_PAGES);
  const { query } = request;
  const isLoading = pages.query !== query;
  const errorCode = isLoading ? null : pages.errorCode;

  useEffect(() => {
    let isCurrent = true;
    void dispatch(loadHistoryPage({ recordType, recordId }, query)).then((result) => {
      if (!isCurrent) return;
      setPages((loadedPages) => {
        if (!result.ok) return { ...loadedPages, query, errorCode: result.errorCode };
        const revisions = [...loadedPages.revisions, ...result.value.revisions];
        return { revisions, nextCursor: result.value.nextCursor, query, errorCode: null };
      });
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, recordType, recordId, query]);

  /** After a failure, it requests the same page again. */
  function loadNextPage() {
    setRequest({ query: { before: pages.nextCursor ?? undefined }, pullCount });
  }

  // A pull since the failed request shows that the server is reachable again.
  if (errorCode && pullCount !== request.pullCount) loadNextPage();

  return {
    revisions: pages.revisions,
    hasNextPage: pages.nextCursor !== null,
    isLoading,
    errorCode,
    loadNextPage,
  };
}
