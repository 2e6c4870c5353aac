import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { buildInvitationMessage } from '../grants/invitationMessage';
import { createSmtpMailer } from './smtpMailer';

const deliveries: { recipients: string[]; source: string }[] = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    if (password === 'p@ss') callback(null, { user: username });
    else callback(new Error('Invalid password'));
  },
  async onData(stream, { envelope }, callback) {
    deliveries.push({
      recipients: envelope.rcptTo.map(({ address }) => address),
      source: await readText(stream),
    });
    callback();
  },
});

beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

function createMailer(encodedPassword = 'p%40ss') {
  const { port } = smtpServer.server.address() as AddressInfo;
  return createSmtpMailer({
    smtpUrl: `smtp://telemetry:${encodedPassword}@127.0.0.1:${port}`,
    mailFrom: 'Engine Telemetry <no-reply@example.com>',
  });
}

const MESSAGE = { to: 'owner@example.com', subject: 'Your code', text: '123456' };

it('delivers a message through SMTP', async () => {
  await createMailer().sendMail(MESSAGE);

  expect(deliveries.at(-1)?.recipients).toEqual(['owner@example.com']);
  expect(deliveries.at(-1)?.source.split('\r\n')).toEqual(
    expect.arrayContaining(['From: Engine Telemetry <no-reply@example.com>', 'Subject: Your code', '123456']),
  );
});

it('sends a vehicle name with markup and a line break as plain text', async () => {
  const message = buildInvitationMessage({
    granteeEmail: 'tuner@example.com',
    ownerEmail: 'owner@example.com',
    vehicleName: '<img src=x onerror=alert(1)>\r\nBcc: a@b.c',
    publicUrl: 'https://telemetry.example.com',
  });

  await createMailer().sendMail(message);

  expect(deliveries.at(-1)?.recipients).toEqual(['tuner@example.com']);
  expect(deliveries.at(-1)?.source.match(/^(Content-Type|Bcc):.*/gm)).toEqual([
    'Content-Type: text/plain; charset=utf-8',
  ]);
});

it('rejects when the SMTP server refuses the credentials', async () => {
  await expect(createMailer('wrong').sendMail(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});
