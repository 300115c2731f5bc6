export type Identity = {
  provider: 'google';
  subject: string;
  email: string;
  isEmailVerified: boolean;
  displayName: string;
};

/** Resolves to undefined for an invalid idToken. Rejects only if the provider is unavailable. */
export type IdTokenVerifier = (idToken: string) => Promise<Identity | undefined>;
