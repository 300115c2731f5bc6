export type User = { id: string; email: string; displayName: string };

/** The response of POST /auth/refresh, whose body is `{ refreshToken }`. */
export type SessionTokens = { sessionToken: string; refreshToken: string };

/** The response of POST /auth/google, whose body is `{ idToken }`. */
export type SignInResponse = SessionTokens & { user: User };
