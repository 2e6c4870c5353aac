import type { MailMessage } from '../mail/mailer';

interface Invitation {
  granteeEmail: string;
  ownerEmail: string;
  vehicleName: string;
  publicUrl: string;
}

export function buildInvitationMessage({
  granteeEmail,
  ownerEmail,
  vehicleName,
  publicUrl,
}: Invitation): MailMessage {
  // With its line breaks, a name could pass as a paragraph of the message.
  const singleLineName = vehicleName.replace(/[\s\p{Cc}]+/gu, ' ');
  return {
    to: granteeEmail,
    subject: `${ownerEmail} shared a vehicle with you`,
    text: [
      `${ownerEmail} has invited you to view the drives of "${singleLineName}" in Engine Telemetry.`,
      `Sign in or create an account with this address (${granteeEmail}). You need no app:`,
      `${publicUrl}/shared`,
      'In the phone app, the vehicle is under "Shared with me".',
    ].join('\n\n'),
  };
}
