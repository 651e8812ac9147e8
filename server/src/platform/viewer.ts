/** The signed-in user behind a request or a socket. */
export interface Viewer {
  userId: string;
  /** The normalized sign-in contact. */
  authId: string;
  isOperator: boolean;
  sessionId: string;
  sessionExpiresAt: Date;
}
