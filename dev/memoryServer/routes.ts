import { computeProtocolStats, resolveStatsRange } from '@tankside/domain/animalCare';
import * as api from '@tankside/domain/api';
import { getToday } from '@tankside/domain/commands';
import type { User } from '@tankside/domain/model';
import { assertAdmin, assertManager, assertPdf } from '@tankside/domain/server';
import type { z } from 'zod';

import type { MemoryAccounts } from './MemoryAccounts';
import type { MemoryLab } from './MemoryLab';
import type { MemorySession, MemorySessions } from './MemorySessions';

export interface MemoryRequest {
  /** In upper case. */
  method: string;
  path: string;
  query: Record<string, string>;
  authorization?: string;
  /** Parsed JSON, or a file's bytes. */
  body?: unknown;
  bodyByteCount: number;
  signal: AbortSignal;
}

export interface MemoryResponse {
  status: number;
  body?: unknown;
}

interface RouteHost {
  readonly lab: MemoryLab;
  readonly accounts: MemoryAccounts;
  readonly sessions: MemorySessions;
  getContext(): { now: string };
  pushChangeSets(user: User, request: api.PushRequest): api.PushResponse;
  pullChanges(query: api.PullQuery, signal: AbortSignal): Promise<api.PullResponse>;
}

interface MemberRequest extends MemoryRequest {
  user: User;
  session: MemorySession;
  params: Record<string, string>;
}

/** A handler returns the response body, or undefined for 204. */
type Routes<Request> = Record<string, (host: RouteHost, request: Request) => unknown>;

const publicRoutes: Routes<MemoryRequest> = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/login': ({ accounts, sessions }, { body }) =>
    sessions.createSession(accounts.verifyLogin(parseInput(api.loginRequestSchema, body))),
  'POST /auth/refresh': ({ sessions }, { body }) =>
    sessions.refreshSession(parseInput(api.refreshRequestSchema, body).refreshToken),
  'POST /auth/logout': ({ sessions }, { body }) =>
    sessions.revokeSession(parseInput(api.refreshRequestSchema, body).refreshToken),
  'POST /auth/accept-invitation': ({ accounts, sessions }, { body }) =>
    sessions.createSession(
      accounts.acceptInvitation(parseInput(api.acceptInvitationRequestSchema, body)),
    ),
  'POST /auth/request-password-reset': ({ accounts }, { body }) =>
    accounts.requestPasswordReset(parseInput(api.passwordResetRequestSchema, body).email),
  'POST /auth/confirm-password-reset': ({ accounts, sessions }, { body }) => {
    const request = parseInput(api.confirmPasswordResetRequestSchema, body);
    const user = accounts.confirmPasswordReset(request);
    sessions.revokeUserSessions(user.id);
    return sessions.createSession(user);
  },
};

const memberRoutes: Routes<MemberRequest> = {
  'POST /auth/change-password': ({ accounts, sessions }, { user, session, body }) => {
    accounts.changePassword(user, parseInput(api.changePasswordRequestSchema, body));
    sessions.revokeUserSessions(user.id, session);
  },
  'POST /sync/push': (host, { user, body }) =>
    host.pushChangeSets(user, parseInput(api.pushRequestSchema, body)),
  'POST /sync/lookup': ({ lab }, { body }) =>
    lab.lookUpChangeSets(parseInput(api.lookupRequestSchema, body)),
  'GET /sync/pull': (host, { query, signal }) =>
    host.pullChanges(parseInput(api.pullQuerySchema, query), signal),
  'GET /stats/protocols': (host, request) => {
    const { state } = host.lab;
    const query = parseInput(api.protocolStatsQuerySchema, request.query);
    return computeProtocolStats(
      state,
      resolveStatsRange(query, getToday(state, host.getContext())),
    );
  },
  'GET /history/:recordType/:recordId': ({ lab }, { params, query }) =>
    lab.readHistory(
      parseInput(api.historyParamsSchema, params),
      parseInput(api.historyQuerySchema, query),
    ),
  'GET /files': ({ lab }) => ({ fileIds: lab.listFileIds() }),
  'PUT /files/:id': ({ lab }, { user, params, body }) => {
    assertManager(user);
    assertPdf(body);
    lab.storeFile(parseInput(api.fileParamsSchema, params).id, body);
  },
  'GET /files/:id': ({ lab }, { params }) =>
    lab.readFile(parseInput(api.fileParamsSchema, params).id),
  'GET /invitations': ({ accounts }, { user }) => {
    assertAdmin(user);
    return { invitations: accounts.listInvitations() };
  },
  'POST /invitations': ({ accounts }, { user, body }) => {
    assertAdmin(user);
    return accounts.createInvitation(parseInput(api.createInvitationRequestSchema, body));
  },
  'DELETE /invitations/:id': ({ accounts }, { user, params }) => {
    assertAdmin(user);
    accounts.revokeInvitation(parseInput(api.invitationParamsSchema, params).id);
  },
};

export async function routeRequest(
  host: RouteHost,
  request: MemoryRequest,
): Promise<MemoryResponse> {
  const requestLine = `${request.method} ${request.path}`;
  try {
    assertBodyWithinLimit(request);
    const body = await runHandler(host, request, requestLine);
    if (body === undefined) return { status: 204 };
    return { status: requestLine === 'POST /invitations' ? 201 : 200, body };
  } catch (error) {
    if (!(error instanceof api.ApiError)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}

function runHandler(host: RouteHost, request: MemoryRequest, requestLine: string): unknown {
  const publicHandler = publicRoutes[requestLine];
  if (publicHandler) return publicHandler(host, request);

  for (const [route, handler] of Object.entries(memberRoutes)) {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (!match) continue;
    const caller = host.sessions.authenticateRequest(request.authorization);
    return handler(host, { ...request, ...caller, params: { ...match.groups } });
  }
  throw new api.ApiError('notFound', `No route matches ${requestLine}`);
}

function assertBodyWithinLimit({ path, bodyByteCount }: MemoryRequest): void {
  const maxByteCount = getBodyLimit(path);
  if (bodyByteCount > maxByteCount)
    throw new api.ApiError('payloadTooLarge', `The body must be at most ${maxByteCount} bytes`);
}

function getBodyLimit(path: string): number {
  if (path.startsWith('/files/')) return api.MAX_FILE_BYTES;
  return path === '/sync/push' ? api.MAX_PUSH_BODY_BYTES : api.MAX_JSON_BODY_BYTES;
}

function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new api.ApiError('invalidRequest', `${issue?.path.join('.')}: ${issue?.message}`);
}
