import {
  historyResponseSchema,
  type HistoryParams,
  type HistoryQuery,
  type HistoryResponse,
} from '@tankside/domain/api';

import { SoloHistory } from '@/services/history/SoloHistory';
import type { LabReplica } from '@/services/replica/LabReplica';

import type { AppThunk } from './createAppStore';
import { sendApiRequest } from './requestThunks';
import { getRequestResult, type RequestResult } from './thunkResults';

const soloHistoriesByReplica = new WeakMap<LabReplica, SoloHistory>();

/** Reads one page of a record's revisions: from the server, or from the log in solo mode. */
export function loadHistoryPage(
  params: HistoryParams,
  query: HistoryQuery,
): AppThunk<RequestResult<HistoryResponse>> {
  return (dispatch, _getState, services) => {
    const session = services.findOpenSession();
    if (!session || session.sync) {
      const url = `/history/${params.recordType}/${params.recordId}`;
      return dispatch(sendApiRequest({ url, params: query }, historyResponseSchema));
    }
    const { replica } = session;
    const history =
      soloHistoriesByReplica.get(replica) ?? new SoloHistory(replica, services.generateId);
    soloHistoriesByReplica.set(replica, history);
    return getRequestResult(() => history.readPage(params, query));
  };
}
