import type { SessionResponse } from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import { createAccountError, parseBearerToken } from '@tankside/domain/server';
import { generateTestId } from '@tankside/domain/testing';

export interface MemorySession {
  userId: string;
  accessTokens: string[];
  /** The token of the last refresh, followed by the tokens that were issued for it. */
  refreshTokens: string[];
}

export class MemorySessions {
  private sessions: MemorySession[] = [];

  constructor(private readonly findUser: (userId: string | undefined) => User | undefined) {}

  createSession(user: User): SessionResponse {
    const session = { userId: user.id, accessTokens: [], refreshTokens: [] };
    this.sessions.push(session);
    return issueTokens(session, user);
  }

  refreshSession(refreshToken: string): SessionResponse {
    const session = this.sessions.find(({ refreshTokens }) => refreshTokens.includes(refreshToken));
    const user = this.findUser(session?.userId);
    if (!session || !user?.active) throw createAccountError('invalidRefreshToken');
    if (session.refreshTokens[0] !== refreshToken) session.refreshTokens = [refreshToken];
    return issueTokens(session, user);
  }

  authenticateRequest(authorization: string | undefined): { user: User; session: MemorySession } {
    const accessToken = parseBearerToken(authorization);
    const session = this.sessions.find(({ accessTokens }) => accessTokens.includes(accessToken));
    const user = this.findUser(session?.userId);
    if (!session || !user?.active) throw createAccountError('unauthorized');
    return { user, session };
  }

  countUserSessions(userId: string): number {
    return this.sessions.filter((session) => session.userId === userId).length;
  }

  expireAccessTokens(): void {
    for (const session of this.sessions) session.accessTokens = [];
  }

  revokeSession(refreshToken: string): void {
    this.sessions = this.sessions.filter(
      (session) => !session.refreshTokens.includes(refreshToken),
    );
  }

  revokeUserSessions(userId: string, keptSession?: MemorySession): void {
    this.sessions = this.sessions.filter(
      (session) => session.userId !== userId || session === keptSession,
    );
  }
}

function issueTokens(session: MemorySession, user: User): SessionResponse {
  const accessToken = `access-${generateTestId()}`;
  const refreshToken = `refresh-${generateTestId()}`;
  session.accessTokens.push(accessToken);
  session.refreshTokens.push(refreshToken);
  return { accessToken, refreshToken, user };
}
