import { createFailure } from '@tankside/domain/commands';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { parseResponse } from '@/services/api/requestErrors';

import type { AppThunk } from './createAppStore';
import { getRequestResult, type RequestResult } from './thunkResults';

/**
 * Sends a request to the lab server as the current user, outside the sync loop. `config.url` is a
 * path. The value is the response body, checked against `responseSchema`.
 */
export function sendApiRequest<Body>(
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<Body>,
): AppThunk<RequestResult<Body>> {
  return async (_dispatch, _getState, { api, device }) => {
    const account = device.findSessionAccount();
    if (!account) return createFailure('unauthorized');
    return getRequestResult(async () =>
      parseResponse(responseSchema, await api.sendAuthenticatedRequest(account.id, config)),
    );
  };
}
