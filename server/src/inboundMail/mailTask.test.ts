import { noteSchema, taskNameSchema } from '@daymark/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatEntity, formatMultipart } from '../../test/support/mailSources';
import { readMailTask } from './mailTask';

const text = fc.string({ unit: 'binary', maxLength: 20 });
const charset = fc.constantFrom('utf-8', 'utf-16le', 'iso-2022-jp', 'unknown');
const encodedWord = fc
  .tuple(charset, fc.uint8Array())
  .map(([name, bytes]) => `=?${name}?B?${Buffer.from(bytes).toString('base64')}?=`);
const header = fc.oneof(
  fc
    .tuple(fc.constantFrom('Subject', 'From', 'Date', 'Message-ID', 'Content-Type'), fc.oneof(text, encodedWord))
    .map(([name, value]) => `${name}: ${value}`),
  fc
    .tuple(fc.constantFrom('text/plain; format=flowed', 'text/html', 'message/rfc822', 'multipart/mixed'), charset)
    .map(([type, name]) => `Content-Type: ${type}; charset=${name}`),
  fc.constantFrom('base64', 'quoted-printable', 'unknown').map((name) => `Content-Transfer-Encoding: ${name}`),
  fc
    .tuple(fc.constantFrom('inline', 'attachment'), encodedWord)
    .map(([disposition, fileName]) => `Content-Disposition: ${disposition}; filename="${fileName}"`),
);
const body = fc.string({
  unit: fc.oneof(text, fc.constantFrom('\r\n', '\0', '=', '=FF', '--part', '<a href=', '<ol><li>', '&#xD800;', '<!--')),
});
const entity = fc.tuple(fc.array(header), body).map(([headers, content]) => formatEntity(headers, content));
const message = fc.oneof(
  entity,
  fc.array(entity).map((parts) => formatMultipart(parts)),
);
const truncatedMessage = fc.tuple(message, fc.nat(500)).map(([source, length]) => source.slice(0, length));

it('refuses a message that becomes unreadable while a file is being read', async () => {
  const file = formatEntity(['Content-Disposition: attachment'], 'a'.repeat(200_000));
  const source = formatMultipart([file, ...Array<string>(1_001).fill(formatEntity([], ''))]);

  expect(await readMailTask(Buffer.from(source), '')).toMatchObject({ refusal: { responseCode: 554 } });
});

it('refuses the 51st file before it reads the rest of the message', async () => {
  const file = formatEntity(['Content-Disposition: attachment'], 'a'.repeat(20_000));
  const source = formatMultipart(Array<string>(1_001).fill(file));

  expect(await readMailTask(Buffer.from(source), '')).toMatchObject({ refusal: { responseCode: 552 } });
});

it.each([
  ['CR', 'Subject: Call\r\rFirst\rSecond\r\n'],
  ['CR after a relay’s CRLF header', 'Received: by relay\r\nSubject: Call\r\rFirst\rSecond\r\n\r\n'],
  ['CR CR LF', 'Subject: Call\r\r\n\r\r\nFirst\r\r\nSecond\r\r\n'],
  ['LF', 'Subject: Call\n\nFirst\nSecond\r\n'],
])('reads a message whose lines end in %s', async (_lineEnding, source) => {
  expect(await readMailTask(Buffer.from(source), '')).toEqual({
    task: { name: 'Call', note: 'First\nSecond', files: [] },
  });
});

it('keeps the CRs of a binary file', async () => {
  const source = formatMultipart([formatEntity(['Content-Disposition: attachment'], 'a\r\rb')]);

  expect(await readMailTask(Buffer.from(source), '')).toMatchObject({
    task: { files: [{ content: Buffer.from('a\r\rb') }] },
  });
});

it.each(['multipart/mixed', 'multipart/mixed; boundary=absent'])(
  'attaches the original of a %s message that has no parts',
  async (contentType) => {
    const source = Buffer.from(formatEntity([`Content-Type: ${contentType}`], 'The order is late'));

    expect(await readMailTask(source, '')).toMatchObject({
      task: { files: [{ fileName: 'Full message.eml', content: source }] },
    });
  },
);

it('turns any malformed message into a storable task or a refusal', async () => {
  const property = fc.asyncProperty(fc.oneof(message, truncatedMessage), async (source) => {
    const result = await readMailTask(Buffer.from(source), 'sam@example.com');

    if ('refusal' in result) {
      expect(result.refusal.responseCode).toBe(554);
    } else {
      expect(taskNameSchema.safeParse(result.task.name).error).toBeUndefined();
      expect(noteSchema.safeParse(result.task.note).error).toBeUndefined();
    }
  });

  await fc.assert(property, { seed: 20_270_111, numRuns: 1000 });
});
