/** Messages have no HTML part, so a user's text cannot become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}
