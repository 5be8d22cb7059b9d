import { sessionResponseSchema } from '@tankside/domain/api';
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { Account, DeviceStorage } from '../storage/DeviceStorage';
import {
  getRequestErrorCode,
  hasResponseStatus,
  parseResponse,
  RequestError,
} from './requestErrors';

const REQUEST_TIMEOUT_MS = 15_000;

/** The app's one axios instance, and the renewal of access tokens. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly refreshesByAccountId = new Map<string, Promise<void>>();

  constructor(
    private readonly device: DeviceStorage,
    httpAdapter?: AxiosAdapter,
  ) {
    this.http = axios.create({ timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });
  }

  /** Sends a request without a token, and resolves to the response body. */
  async sendRequest(serverUrl: string, config: AxiosRequestConfig): Promise<unknown> {
    const response = await this.http.request({ ...config, baseURL: serverUrl });
    return response.data;
  }

  /** A 401 leads to one refresh and one more attempt. A refused refresh removes the account. */
  async sendAuthenticatedRequest(accountId: string, config: AxiosRequestConfig): Promise<unknown> {
    const account = this.getAccount(accountId);
    try {
      return await this.sendWithToken(account, config);
    } catch (error) {
      if (!hasResponseStatus(error, 401)) throw error;
    }
    const isTokenRenewed = this.getAccount(accountId).accessToken !== account.accessToken;
    if (!isTokenRenewed) await this.joinRefresh(account);
    return this.sendWithToken(this.getAccount(accountId), config);
  }

  /** Revokes the account's tokens on the server, then removes the account from the device. */
  async revokeAccount(account: Account, signal: AbortSignal): Promise<void> {
    const refreshToken = await this.device.readRefreshToken(account.id);
    if (refreshToken !== null) {
      const config = { method: 'POST', url: '/auth/logout', data: { refreshToken }, signal };
      await this.sendRequest(account.serverUrl, config);
    }
    await this.device.removeAccount(account.id);
  }

  private getAccount(accountId: string): Account {
    const account = this.device.findAccount(accountId);
    if (!account) throw new RequestError('unauthorized', `account ${accountId} is signed out`);
    return account;
  }

  private sendWithToken(account: Account, config: AxiosRequestConfig): Promise<unknown> {
    const headers = { ...config.headers, Authorization: `Bearer ${account.accessToken}` };
    return this.sendRequest(account.serverUrl, { ...config, headers });
  }

  private joinRefresh(account: Account): Promise<void> {
    const refresh =
      this.refreshesByAccountId.get(account.id) ??
      this.refreshTokens(account).finally(() => this.refreshesByAccountId.delete(account.id));
    this.refreshesByAccountId.set(account.id, refresh);
    return refresh;
  }

  private async refreshTokens(account: Account): Promise<void> {
    const tokens = await this.requestTokens(account);
    if (!tokens) return this.device.removeAccount(account.id);

    await this.device.writeRefreshToken(account.id, tokens.refreshToken);
    await this.device.update(({ accounts }) => ({
      accounts: accounts.map((stored) =>
        stored.id === account.id ? { ...stored, accessToken: tokens.accessToken } : stored,
      ),
    }));
  }

  /** Resolves to null if the refresh token is missing, or the lab server itself refuses it. */
  private async requestTokens(account: Account) {
    const refreshToken = await this.device.readRefreshToken(account.id);
    if (refreshToken === null) return null;
    try {
      const config = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
      const body = await this.sendRequest(account.serverUrl, config);
      return parseResponse(sessionResponseSchema, body);
    } catch (error) {
      if (getRequestErrorCode(error) === 'invalidRefreshToken') return null;
      throw error;
    }
  }
}
