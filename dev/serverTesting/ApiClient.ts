import type { PullResponse, PushResponse, SessionResponse } from '@tankside/domain/api';
import { createLabState, putEntries, type LabState } from '@tankside/domain/state';
import type { ChangeSet } from '@tankside/domain/sync';
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type CreateAxiosDefaults,
} from 'axios';

import { TEST_PASSWORD } from '../labSeed';

/** A minimal device: it signs in, pushes, and keeps what it pulls. */
export class ApiClient {
  /** It resolves for every status, and sends the access token after `signIn`. */
  readonly http: AxiosInstance;
  state: LabState = createLabState();
  cursor: string | undefined;

  constructor(defaults: CreateAxiosDefaults) {
    this.http = axios.create({ proxy: false, validateStatus: null, ...defaults });
  }

  async signIn(email: string, password = TEST_PASSWORD): Promise<SessionResponse> {
    const data = { email, password };
    const session = await this.sendRequest<SessionResponse>({
      method: 'POST',
      url: '/auth/login',
      data,
    });
    this.setAccessToken(session.accessToken);
    return session;
  }

  setAccessToken(accessToken: string): void {
    this.http.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  }

  pushChangeSets(changeSets: readonly ChangeSet[]): Promise<PushResponse> {
    return this.sendRequest({ method: 'POST', url: '/sync/push', data: { changeSets } });
  }

  async pullPage(
    query: { pageSize?: number; timeoutSeconds?: number } = {},
  ): Promise<PullResponse> {
    const params = { ...query, since: this.cursor };
    const page = await this.sendRequest<PullResponse>({ url: '/sync/pull', params });
    this.state = putEntries(this.state, page.records);
    this.cursor = page.cursor;
    return page;
  }

  async pullState(pageSize?: number): Promise<LabState> {
    let hasMore = true;
    while (hasMore) ({ hasMore } = await this.pullPage({ pageSize }));
    return this.state;
  }

  private async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { status, data } = await this.http.request<Body>(config);
    if (status !== 200)
      throw new Error(`${config.url} answered ${status}: ${JSON.stringify(data)}`);
    return data;
  }
}

export async function connectApiClient(serverUrl: string, email: string): Promise<ApiClient> {
  const client = new ApiClient({ baseURL: serverUrl });
  await client.signIn(email);
  return client;
}
