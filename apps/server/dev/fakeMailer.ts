import type { Mailer, MailMessage } from '../src/mail/mailer';

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
  /** Returns the verification code in the latest message to `email`. */
  getLatestCode: (email: string) => string;
  failNextMessage: () => void;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  let shouldFail = false;

  return {
    messages,
    sendMail(message) {
      if (shouldFail) {
        shouldFail = false;
        return Promise.reject(new Error('Simulated SMTP failure'));
      }
      messages.push(message);
      onMessage?.(message);
      return Promise.resolve();
    },
    getLatestCode(email) {
      const code = messages.findLast(({ to }) => to === email)?.text.match(/^\d{6}$/m)?.[0];
      if (code === undefined) throw new Error(`The latest message to ${email} is missing or has no code`);
      return code;
    },
    failNextMessage() {
      shouldFail = true;
    },
  };
}
