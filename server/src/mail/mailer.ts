export type Mail = { recipient: string; subject: string; text: string };

/** sendMail rejects unless the mail server accepted the message. */
export type Mailer = { sendMail: (mail: Mail) => Promise<void> };
