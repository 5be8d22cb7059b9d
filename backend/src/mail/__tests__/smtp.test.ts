import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { connectApiClient, extractMailedCode, startTestServer } from '@tankside/dev/serverTesting';
import { TestLab } from '@tankside/domain/testing';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from '../Mailer';

const REFUSED_ADDRESS = 'refused@example.org';

let smtpServer, server, http, receivedMails;

beforeAll(async () => {
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address === REFUSED_ADDRESS ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      receivedMails.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        text: await readText(stream),
      });
      done();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const lab = new TestLab({ name: 'Fish Lab\r\nBcc: copy@example.org' });
  server = await startTestServer(lab, {
    mailer: createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'tankside@example.org'),
    publicUrl: 'https://tankside.example.org',
    logLevel: 'silent',
  });
  ({ http } = await connectApiClient(server.url, lab.admin.email));
});

beforeEach(() => {
  receivedMails = [];
});

afterAll(async () => {
  await server.stop();
  await new Promise((resolve) => smtpServer.close(resolve));
});

const inviteMember = (email) => http.post('/invitations', { email, role: 'member' });

it('delivers an invitation whose code creates the account', async () => {
  await inviteMember('first@example.org');

  const { data } = await http.post('/auth/accept-invitation', {
    code: extractMailedCode(receivedMails[0]),
    displayName: 'Researcher Three',
    password: 'a first password',
  });

  expect(data.user.email).toBe('first@example.org');
});

it("tells the new member the server's address", async () => {
  await inviteMember('new@example.org');

  expect(receivedMails[0].text).toContain('Server address: https://tankside.example.org');
});

it('does not show the admin a code that was mailed', async () => {
  expect((await inviteMember('new@example.org')).data).toMatchObject({
    isMailSent: true,
    code: null,
  });
});

it('shows the admin the code if the mail server refuses the message', async () => {
  expect((await inviteMember(REFUSED_ADDRESS)).data).toMatchObject({
    isMailSent: false,
    code: expect.any(String),
  });
});

it("keeps a line break in the lab's name from adding a header", async () => {
  await inviteMember('new@example.org');

  const [headers] = receivedMails[0].text.split('\r\n\r\n');
  expect(headers).not.toMatch(/^Bcc:/im);
  expect(receivedMails).toMatchObject([{ recipients: ['new@example.org'] }]);
});

it.each(['a@example.org\r\nBcc: b@example.org', 'a@example.org,b@example.org'])(
  'refuses the address %j',
  async (email) => {
    expect((await inviteMember(email)).status).toBe(400);
  },
);
