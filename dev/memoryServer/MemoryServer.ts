import type { PullQuery, PullResponse, PushRequest, PushResponse } from '@tankside/domain/api';
import type { Command } from '@tankside/domain/commands';
import type { User } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { generateTestId } from '@tankside/domain/testing';

import { createSeedCommit, type LabSeed } from '../labSeed';
import { MemoryAccounts } from './MemoryAccounts';
import { MemoryLab, type LabSnapshot } from './MemoryLab';
import { MemorySessions } from './MemorySessions';
import { routeRequest, type MemoryRequest, type MemoryResponse } from './routes';

/**
 * - `unreachable`: the request never arrives.
 * - `serverError`: the request is answered with 503 and has no effect.
 * - `rateLimited`: likewise, with 429.
 * - `lostResponse`: the request takes effect, but its response never arrives.
 */
type Failure = 'unreachable' | 'serverError' | 'rateLimited' | 'lostResponse';

interface MemoryServerOptions {
  /** The server's clock. The default is the system's. */
  getNow?: () => string;
  generateId?: () => string;
}

/** The lab server's API for one lab, without I/O. Every seeded user has `TEST_PASSWORD`. */
export class MemoryServer {
  /** How long each response takes to arrive after its request has taken effect. */
  delayMs = 0;
  lab = new MemoryLab(() => this.wakeWaitingPulls());
  readonly accounts: MemoryAccounts = new MemoryAccounts(this);
  readonly sessions = new MemorySessions((userId) => this.state.user.get(userId));
  /** Every request that was sent, failed ones included. */
  readonly requests: MemoryRequest[] = [];
  private failure: Failure | null = null;
  private queuedFailures: { failure: Failure; path?: string }[] = [];
  private readonly waitingPulls = new Set<() => void>();

  constructor(
    seed: LabSeed,
    private readonly options: MemoryServerOptions = {},
  ) {
    this.lab.storeCommit(createSeedCommit(seed));
  }

  get state(): LabState {
    return this.lab.state;
  }

  getContext(): { now: string; generateId: () => string } {
    const { getNow = () => new Date().toISOString(), generateId = generateTestId } = this.options;
    return { now: getNow(), generateId };
  }

  /** Makes every request fail, waiting pulls included, until it is called with null. */
  setFailure(failure: Failure | null): void {
    this.failure = failure;
    this.wakeWaitingPulls();
  }

  /** Makes the next request fail, or the next request to `path`, such as `/sync/push`. */
  failNextRequest(failure: Failure, path?: string): void {
    this.queuedFailures.push({ failure, path });
  }

  createSnapshot(): LabSnapshot {
    return this.lab.createSnapshot();
  }

  /** Returns the records, history and files to `snapshot`, like a database restore. Sessions stay. */
  restoreSnapshot(snapshot: LabSnapshot): void {
    this.lab = new MemoryLab(() => this.wakeWaitingPulls(), snapshot);
  }

  pushChangeSets(user: User, request: PushRequest): PushResponse {
    return this.lab.pushChangeSets(request, { ...this.getContext(), userId: user.id });
  }

  /** Runs `command` as another device would, and pushes it. Throws if it fails or is rejected. */
  runCommand<Input, Value>(
    command: Command<Input, string, Value>,
    input: Input,
    user: User,
  ): Value {
    const result = command(this.state, input, { ...this.getContext(), userId: user.id });
    if (!result.ok) throw new Error(`${command.name} failed with ${result.errorCode}`);
    for (const pushResult of this.pushChangeSets(user, result).results) {
      if (pushResult.status !== 200) throw new Error(`${pushResult.code}: ${pushResult.message}`);
    }
    return result.value;
  }

  async pullChanges(query: PullQuery, signal: AbortSignal): Promise<PullResponse> {
    const page = this.lab.readPage(query);
    if (page.records.length > 0 || query.timeoutSeconds === 0) return page;
    await waitForTimeout(query.timeoutSeconds * 1000, signal, this.waitingPulls);
    return this.lab.readPage(query);
  }

  /** Returns null if no response arrives. */
  async handleRequest(request: MemoryRequest): Promise<MemoryResponse | null> {
    this.requests.push(request);
    const failure = this.failure ?? this.takeQueuedFailure(request.path);
    if (failure === 'lostResponse')
      await routeRequest(this, { ...request, query: { ...request.query, timeoutSeconds: '0' } });

    let response = failure ? getFailureResponse(failure) : await routeRequest(this, request);
    if (this.failure) response = getFailureResponse(this.failure);
    if (this.delayMs > 0) await waitForTimeout(this.delayMs, request.signal);
    return response;
  }

  private takeQueuedFailure(path: string): Failure | undefined {
    const match = this.queuedFailures.find((queued) => (queued.path ?? path) === path);
    this.queuedFailures = this.queuedFailures.filter((queued) => queued !== match);
    return match?.failure;
  }

  private wakeWaitingPulls(): void {
    this.waitingPulls.forEach((endWait) => endWait());
  }
}

function getFailureResponse(failure: Failure): MemoryResponse | null {
  const message = 'The failure switch is on';
  if (failure === 'serverError') return { status: 503, body: { code: 'unavailable', message } };
  if (failure === 'rateLimited') return { status: 429, body: { code: 'rateLimited', message } };
  return null;
}

/** Ends early when `signal` aborts, or when the callback that it adds to `waiters` is called. */
function waitForTimeout(
  timeoutMs: number,
  signal: AbortSignal,
  waiters?: Set<() => void>,
): Promise<void> {
  return new Promise((resolve) => {
    const endWait = () => {
      clearTimeout(timer);
      waiters?.delete(endWait);
      resolve();
    };
    const timer = setTimeout(endWait, timeoutMs);
    waiters?.add(endWait);
    signal.addEventListener('abort', endWait);
    if (signal.aborted) endWait();
  });
}
