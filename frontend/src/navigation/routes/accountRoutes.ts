/** These open from the mode choice, and in solo mode from `ConnectServer`. */
export type SignInRoutes = {
  AcceptInvitation: { serverAddress: string };
  ForgotPassword: { serverAddress: string; email: string };
  /** `email` is the address that a code was just requested for. */
  ResetPassword: { serverAddress: string; email?: string };
};

export type AccountRoutes = SignInRoutes & {
  Settings: undefined;
  Members: undefined;
  SyncStatus: undefined;
  ConnectServer: undefined;
};
