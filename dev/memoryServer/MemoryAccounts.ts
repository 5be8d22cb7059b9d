import type {
  AcceptInvitationRequest,
  ChangePasswordRequest,
  ConfirmPasswordResetRequest,
  CreateInvitationRequest,
  CreateInvitationResponse,
  Invitation,
  LoginRequest,
} from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import {
  buildInvitation,
  buildInvitedUser,
  createAccountError,
  createServerCommit,
  generateOneTimeCode,
  normalizeOneTimeCode,
} from '@tankside/domain/server';
import { getLab } from '@tankside/domain/state';
import { generateTestId } from '@tankside/domain/testing';

import { TEST_PASSWORD } from '../labSeed';
import type { MemoryLab } from './MemoryLab';

interface AccountHost {
  readonly lab: MemoryLab;
  getContext(): { now: string; generateId: () => string };
}

/** Passwords, invitations and password resets. It has no rate limits, and codes do not expire. */
export class MemoryAccounts {
  isMailAvailable = true;
  /** The codes that a real server would have mailed, oldest first. */
  readonly mailedCodes: { email: string; code: string }[] = [];
  private readonly passwordsByUserId = new Map<string, string>();
  private readonly resetUsersByCode = new Map<string, User>();
  private invitations: { code: string; invitation: Invitation }[] = [];

  constructor(private readonly host: AccountHost) {}

  verifyLogin({ email, password }: LoginRequest): User {
    const user = this.findUser(email);
    if (!user || password !== this.getPassword(user))
      throw createAccountError('invalidCredentials');
    if (!user.active) throw createAccountError('accountDeactivated');
    return user;
  }

  changePassword(user: User, { currentPassword, newPassword }: ChangePasswordRequest): void {
    if (currentPassword !== this.getPassword(user)) throw createAccountError('wrongPassword');
    this.passwordsByUserId.set(user.id, newPassword);
  }

  requestPasswordReset(email: string): void {
    const user = this.findUser(email);
    if (user?.active) this.resetUsersByCode.set(normalizeOneTimeCode(this.issueCode(email)), user);
  }

  confirmPasswordReset({ code, password }: ConfirmPasswordResetRequest): User {
    const user = this.resetUsersByCode.get(normalizeOneTimeCode(code));
    if (!user) throw createAccountError('invalidCode');
    this.resetUsersByCode.delete(normalizeOneTimeCode(code));
    this.passwordsByUserId.set(user.id, password);
    return user;
  }

  listInvitations(): Invitation[] {
    return this.invitations.map(({ invitation }) => invitation);
  }

  createInvitation(request: CreateInvitationRequest): CreateInvitationResponse {
    if (this.findUser(request.email)) throw createAccountError('emailTaken');
    const invitation = buildInvitation(request, this.host.getContext());
    const code = this.issueCode(request.email);
    this.invitations = [
      { code: normalizeOneTimeCode(code), invitation },
      ...this.invitations.filter((other) => other.invitation.email !== request.email),
    ];
    const isMailSent = this.isMailAvailable;
    return { invitation, isMailSent, code: isMailSent ? null : code };
  }

  revokeInvitation(id: string): void {
    this.invitations = this.invitations.filter(({ invitation }) => invitation.id !== id);
  }

  acceptInvitation({ code, displayName, password }: AcceptInvitationRequest): User {
    const match = this.invitations.find((other) => other.code === normalizeOneTimeCode(code));
    if (!match) throw createAccountError('invalidCode');
    const { id, email, role } = match.invitation;
    const labId = getLab(this.host.lab.state).id;
    const user = buildInvitedUser({ labId, email, role, displayName }, this.host.getContext());
    this.revokeInvitation(id);
    this.passwordsByUserId.set(user.id, password);
    this.host.lab.storeCommit(createServerCommit([{ type: 'user', data: user }]));
    return user;
  }

  private findUser(email: string): User | undefined {
    return this.host.lab.state.user.getAll().find((user) => user.email === email);
  }

  private getPassword(user: User): string {
    return this.passwordsByUserId.get(user.id) ?? TEST_PASSWORD;
  }

  private issueCode(email: string): string {
    const code = generateOneTimeCode(generateTestId);
    if (this.isMailAvailable) this.mailedCodes.push({ email, code });
    return code;
  }
}
