import { once } from 'node:events';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { countStoredFiles, createComment, uploadFile } from '../../test/support/files';
import { formatEntity, formatFiles, formatMultipart } from '../../test/support/mailSources';
import { setUserPlan } from '../../test/support/plans';
import { openMailTransaction, sendInboundMail, sendRawMail } from '../../test/support/smtp';
import { pullRecords } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';
import { createDatabase, createPool } from '../database/connection';
import { startMailReceiver } from './receiver';

const server = setUpTestServer();

function sendMail(message) {
  return sendInboundMail(server.inboundSmtpPort, message);
}

async function deliverToNewUser(message) {
  const user = await registerUser(server);
  const replyCode = await sendMail({ envelope: { from: 'sam@example.com', to: user.emailInAddress }, ...message });
  return { user, replyCode, ...(await pullRecords(user)) };
}

describe('the task', () => {
  it('has the subject as its name and the body as its note', async () => {
    const { tasks } = await deliverToNewUser({ subject: 'Call supplier', text: 'About the late order.' });

    expect(tasks).toMatchObject([
      { name: 'Call supplier', note: 'About the late order.', source: 'email', projectId: null },
    ]);
  });

  it.each([
    ['decodes the subject', { raw: 'Subject: =?UTF-8?Q?Caf=C3=A9_order?=\r\n\r\n' }, { name: 'Café order' }],
    ['has a name of one line', { raw: 'Subject: =?UTF-8?Q?Call=0D=0Asupplier?=\r\n\r\n' }, { name: 'Call supplier' }],
    ['has an empty note without a body', { subject: 'Call supplier' }, { note: '' }],
    ['takes the first line without a subject', { text: '\nBuy toner\nTwo boxes' }, { name: 'Buy toner' }],
    ['names the sender without subject or body', { text: '' }, { name: 'E-mail from sam@example.com' }],
    ['keeps quoted lines', { subject: 'Re', text: '> first\n> second' }, { note: '> first\n> second' }],
    ['drops NUL', { raw: 'Subject: =?UTF-8?Q?A=00B?=\r\n\r\nC\0D' }, { name: 'AB', note: 'CD' }],
    [
      'separates table cells',
      { subject: 'Bill', html: '<table><tr><td>12</td><td>34</td></tr></table>' },
      { note: '12\n\n34' },
    ],
    [
      'writes each link’s address once',
      {
        subject: 'Links',
        html: '<a href="https://a.example">Order</a> <a href="https://b.example">https://b.example</a>',
      },
      { note: 'Order [https://a.example] https://b.example' },
    ],
    [
      'keeps an HTML part that precedes a plain-text footer',
      {
        raw: formatMultipart([formatEntity(['Content-Type: text/html'], '<p>Agenda</p>'), formatEntity([], 'Footer')]),
      },
      { note: 'Agenda\n\nFooter' },
    ],
    ['prefers the plain-text alternative', { text: 'Plain', html: '<p>Rich</p>' }, { note: 'Plain' }],
    [
      'keeps a long subject whole in the note',
      { subject: 'é'.repeat(501) },
      { name: 'é'.repeat(500), note: 'é'.repeat(501) },
    ],
  ])('%s', async (_behaviour, message, expectedFields) => {
    expect((await deliverToNewUser(message)).tasks).toMatchObject([expectedFields]);
  });

  it('is created once when the sender retries', async () => {
    const message = { subject: 'Call supplier', messageId: '<retry@example.com>' };
    const { user } = await deliverToNewUser(message);

    await sendMail({ ...message, to: user.emailInAddress });

    expect((await pullRecords(user)).tasks).toHaveLength(1);
  });

  it('is not created when the sender disconnects before the end of the message', async () => {
    const user = await registerUser(server);
    const receiver = await startMailReceiver(server.dependencies);
    const { socket } = await openMailTransaction(receiver.port, user.emailInAddress);

    await once(socket.end('Subject: Call supplier\r\n\r\nHalf a mes'), 'close');
    await receiver.close();

    expect((await pullRecords(user)).tasks).toEqual([]);
  });
});

describe('files', () => {
  const htmlMail = {
    subject: 'Quote',
    html: '<style>p { color: red }</style><p>See the <b>quote</b>.</p>',
    attachments: [{ filename: 'résumé.txt', content: 'hello' }],
  };

  it('leave the note of an HTML-only mail as plain text', async () => {
    expect((await deliverToNewUser(htmlMail)).tasks).toMatchObject([{ note: 'See the quote.' }]);
  });

  it('belong to one comment with an empty body', async () => {
    const { comments, attachments } = await deliverToNewUser(htmlMail);

    expect({ comments, attachments }).toMatchObject({
      comments: [{ body: '', id: attachments[0].commentId }],
      attachments: [{ fileName: 'résumé.txt', sizeBytes: 5 }],
    });
  });

  it('include the whole of a body that the note cannot hold', async () => {
    const { attachments } = await deliverToNewUser({ subject: 'Log', text: 'a'.repeat(20_001) });

    expect(attachments).toMatchObject([{ fileName: 'Full message.txt', sizeBytes: 20_001 }]);
  });

  it.each([
    ['too many tags', `<p>Start</p>${'<p>a</p>\n'.repeat(20_000)}`],
    ['too deep nesting', `<p>Start</p>${'<div>'.repeat(300)}End`],
  ])('include the original of an HTML body with %s', async (_problem, html) => {
    expect(await deliverToNewUser({ subject: 'Report', html })).toMatchObject({
      tasks: [{ note: expect.stringMatching(/^Start/) }],
      attachments: [{ fileName: 'Full message.html' }],
    });
  });

  it('are not stored again when the sender retries', async () => {
    const message = { ...htmlMail, messageId: '<quote@example.com>' };
    const { user } = await deliverToNewUser(message);
    const fileCount = await countStoredFiles(server);

    await sendMail({ ...message, to: user.emailInAddress });

    expect(await countStoredFiles(server)).toBe(fileCount);
  });

  it('include the whole of a subject that the note cannot hold, beside an unconverted HTML body', async () => {
    const { attachments } = await deliverToNewUser({
      subject: 'word '.repeat(4_001),
      html: '<div>'.repeat(300) + 'End',
    });

    expect(attachments.map(({ fileName }) => fileName).sort()).toEqual(['Full message.html', 'Full message.txt']);
  });

  it('omit another rendering of the body', async () => {
    const { attachments } = await deliverToNewUser({ ...htmlMail, watchHtml: '<p>Quote</p>'.repeat(10_000) });

    expect(attachments).toMatchObject([{ fileName: 'résumé.txt' }]);
  });

  it('include the original of a message that exhausts the parser’s heap', async () => {
    const user = await registerUser(server);
    const source = formatEntity(['Subject: Log'], 'a\r\n'.repeat(8_000_000));

    await sendRawMail(server.inboundSmtpPort, user.emailInAddress, source);

    expect(await pullRecords(user)).toMatchObject({
      tasks: [{ name: 'Log', note: 'a\n'.repeat(10_000) }],
      attachments: [{ fileName: 'Full message.eml', sizeBytes: 24_000_018 }],
    });
  });
});

describe('files past the storage limit', () => {
  const largeFile = { filename: 'large.bin', content: Buffer.alloc(2_000_000) };
  let user: TestUser;
  beforeAll(async () => {
    user = await registerUser(server);
    await setUserPlan(server, user, 'free');
    await uploadFile(user, await createComment(user), { content: Buffer.alloc(99_000_000) }).expect(201);
  });

  it('are named in the note', async () => {
    const attachments = [largeFile, { filename: 'small.txt', content: 'hello' }];

    await sendMail({ to: user.emailInAddress, subject: 'Scans', attachments });

    const records = await pullRecords(user);
    expect(records.tasks.find(({ name }) => name === 'Scans').note).toBe(
      'Not attached because your storage is full: large.bin',
    );
    expect(records.attachments.map(({ fileName }) => fileName)).toContain('small.txt');
  });

  it('are named in a comment when the body fills the note', async () => {
    await sendMail({ to: user.emailInAddress, subject: 'Log', text: 'a'.repeat(20_000), attachments: [largeFile] });

    const { tasks, comments } = await pullRecords(user);
    expect(tasks.find(({ name }) => name === 'Log').note).toHaveLength(20_000);
    expect(comments.map(({ body }) => body)).toContain('Not attached because your storage is full: large.bin');
  });
});

describe('the recipient', () => {
  it('comes from the envelope, in any case', async () => {
    const user = await registerUser(server);

    await sendMail({ to: 'team@example.com', bcc: user.emailInAddress.toUpperCase(), subject: 'Call supplier' });

    expect((await pullRecords(user)).tasks).toHaveLength(1);
  });

  it('is refused with 550 when it is unknown', async () => {
    expect(await sendMail({ to: `unknown@${server.dependencies.config.inboundMailDomain}`, subject: 'Hello' })).toBe(
      550,
    );
  });

  it('is refused with 550 in another domain', async () => {
    const user = await registerUser(server);

    expect(await sendMail({ to: user.emailInAddress.replace(/@.*/, '@example.com'), subject: 'Hello' })).toBe(550);
  });

  it('is refused with 550 after rotation', async () => {
    const user = await registerUser(server);
    await user.api.post('/account/email-in/rotate');

    expect(await sendMail({ to: user.emailInAddress, subject: 'Hello' })).toBe(550);
  });
});

describe('the reply', () => {
  it('is 552 for more than 25 MB', async () => {
    const raw = `Subject: Large\r\n\r\n${`${'a'.repeat(998)}\r\n`.repeat(25_001)}`;

    expect(await deliverToNewUser({ raw })).toMatchObject({ replyCode: 552, tasks: [] });
  });

  it('is 250 for 50 files', async () => {
    expect(await deliverToNewUser({ raw: formatFiles(50, 'AAAA') })).toMatchObject({ replyCode: 250 });
  });

  it('is 554 for more than 1,000 parts', async () => {
    const raw = formatMultipart(Array<string>(1_001).fill(formatEntity([], 'Text')));

    expect(await deliverToNewUser({ raw })).toMatchObject({ replyCode: 554, tasks: [] });
  });

  it('is 552 for more than 50 files', async () => {
    const attachments = Array.from({ length: 51 }, (_, index) => ({ filename: `${index}.txt`, content: 'a' }));

    expect(await deliverToNewUser({ subject: 'Many', attachments })).toMatchObject({ replyCode: 552, tasks: [] });
  });

  it('is 451 for the 101st message in an hour', async () => {
    const { emailInAddress: to } = await registerUser(server);
    for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
      await Promise.all(Array.from({ length: 20 }, () => sendMail({ to, subject: 'Hello' })));
    }

    expect(await sendMail({ to, subject: 'Hello' })).toBe(451);
  });

  it('is 451 while the database is unavailable', async () => {
    const { emailInAddress: to } = await registerUser(server);
    const pool = createPool(server.dependencies.config, server.dependencies.logger);
    await pool.end();
    const logger = server.dependencies.logger.child({}, { level: 'silent' });
    const receiver = await startMailReceiver({ ...server.dependencies, logger, pool, db: createDatabase(pool) });
    onTestFinished(receiver.close);

    expect(await sendInboundMail(receiver.port, { to, subject: 'Hello' })).toBe(451);
  });
});
