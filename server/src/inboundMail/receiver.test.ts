import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';

import { describe, expect, it, onTestFinished } from 'vitest';

import { countStoredFiles } from '../../test/support/files';
import { setUserPlan } from '../../test/support/plans';
import { sendInboundMail } from '../../test/support/smtp';
import { createRecord, createTask, pullRecords } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser } from '../../test/support/users';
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
    const socket = connect(receiver.port, '127.0.0.1');
    const replies = createInterface(socket)[Symbol.asyncIterator]();
    await replies.next();
    for (const command of ['HELO test', 'MAIL FROM:<sam@example.com>', `RCPT TO:<${user.emailInAddress}>`, 'DATA']) {
      socket.write(`${command}\r\n`);
      await replies.next();
    }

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

  it('are named in the note when they would pass the storage limit', async () => {
    const user = await registerUser(server);
    const { emailInAddress: to } = user;
    await setUserPlan(server, user, 'free');
    const commentId = await createRecord(user, 'comment', { taskId: await createTask(user), body: '' });
    await user.api
      .post('/files')
      .field({ attachmentId: randomUUID(), commentId })
      .attach('file', Buffer.alloc(99_000_000), 'archive.zip')
      .expect(201);
    const attachments = [
      { filename: 'large.bin', content: Buffer.alloc(2_000_000) },
      { filename: 'small.txt', content: 'hello' },
    ];

    await sendMail({ to, subject: 'Scans', attachments });

    const records = await pullRecords(user);
    expect(records.tasks.find(({ name }) => name === 'Scans').note).toBe(
      'Not attached because your storage is full: large.bin',
    );
    expect(records.attachments.map(({ fileName }) => fileName)).toContain('small.txt');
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
