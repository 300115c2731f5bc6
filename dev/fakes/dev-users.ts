/** The fixed users of the dev app and the dev server. A user's subject is also its ID token. */
export const DEV_USERS = [
  { subject: 'dev-owner', email: 'olivia@example.com', displayName: 'Olivia Hart' },
  { subject: 'dev-engineer', email: 'emil@example.com', displayName: 'Emil Novak' },
] as const;
