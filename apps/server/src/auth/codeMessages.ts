import { CODE_LIFETIME_MINUTES } from '@engine-telemetry/core/api/authEndpoints';

import type { MailMessage } from '../mail/mailer';
import type { CodeKey } from './verificationCodes';

interface CodeMessageInput extends CodeKey {
  code: string;
  hasAccount: boolean;
}

interface MessageContent {
  subject: string;
  paragraphs: string[];
}

const LIFETIME_NOTE = `The code works once, for ${CODE_LIFETIME_MINUTES} minutes.`;

function buildMessageContent({ purpose, code, hasAccount }: CodeMessageInput): MessageContent {
  if (purpose === 'signUp') {
    return hasAccount
      ? {
          subject: 'You already have an Engine Telemetry account',
          paragraphs: [
            'This address already has an account. Sign in with it, or reset your password from the sign-in screen.',
          ],
        }
      : {
          subject: 'Your Engine Telemetry sign-up code',
          paragraphs: ['Enter this code to create your account:', code, LIFETIME_NOTE],
        };
  }
  return hasAccount
    ? {
        subject: 'Your Engine Telemetry password reset code',
        paragraphs: ['Enter this code to set a new password:', code, LIFETIME_NOTE],
      }
    : {
        subject: 'No Engine Telemetry account uses this address',
        paragraphs: [
          'There is no password to reset for this address. Try the one that you signed up with, or create an account.',
        ],
      };
}

/** Every request gets a message, so only the address's owner learns whether it has an account. */
export function buildCodeMessage(input: CodeMessageInput): MailMessage {
  const { subject, paragraphs } = buildMessageContent(input);
  const text = [...paragraphs, 'If you did not ask for this e-mail, you can ignore it.'].join('\n\n');
  return { to: input.email, subject, text };
}
