import type { Mail } from '../mail/mailer.ts';

export function createCodeMail(recipient: string, code: string, lifetimeMinutes: number): Mail {
  return {
    recipient,
    subject: 'Your code to delete your Well Water Diagnostics account',
    text: [
      `Your code is ${code}`,
      `Enter it on the deletion page within ${lifetimeMinutes} minutes. This deletes your account with all its wells, measurements and photos, and cannot be undone. Do not share the code.`,
      'If you did not ask for it, ignore this email. Your account stays as it is.',
    ].join('\n\n'),
  };
}

export function createConfirmationMail(recipient: string): Mail {
  return {
    recipient,
    subject: 'Your Well Water Diagnostics account was deleted',
    text: [
      'We have deleted your account with all its wells, measurements and photos.',
      'Copies in our backups are erased within 30 days. A phone that is still signed in erases its copy the next time the app connects.',
    ].join('\n\n'),
  };
}
