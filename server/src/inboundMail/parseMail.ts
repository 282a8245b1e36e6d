import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { type AttachmentStream, MailParser, type MessageText, type StructuredHeader } from 'mailparser';

import { sanitizeFileName, sanitizeMime } from '../files/fileName';
import { convertHtmlToText } from './htmlToText';
import { SmtpError } from './smtpError';
import { createSourceFile } from './sourceFile';

export interface MailFile {
  fileName: string;
  mime: string;
  content: Uint8Array;
}

export interface InboundMail {
  messageId: string | undefined;
  sender: string;
  subject: string;
  body: string;
  /** The original of an HTML body of which `body` holds only a part. */
  unconvertedHtml: string | undefined;
  files: MailFile[];
}

const MAX_FILE_COUNT = 50;
const CHUNK_BYTES = 65_536;

/** Other renderings of the body, which mailparser reports as attachments. */
const BODY_ALTERNATIVE_TYPES = ['text/watch-html', 'text/x-amp-html'];

const PARSER_OPTIONS = {
  // The parser converts no HTML, and sets `textConversionError` for an HTML part that has no plain-text alternative.
  maxHtmlLengthToParse: 0,
  skipTextToHtml: true,
  checksumAlgo: false as const,
};

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
function toStorableText(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '').trim();
}

/**
 * The parser ends a line only at LF, so it would read a message with CR line endings as one header. A message whose
 * headers end in a regular empty line stays as it is, because a CR can be part of a binary file.
 */
function normalizeLineEndings(source: Buffer): Buffer {
  const text = source.toString('latin1');
  const firstEmptyLine = /\n\r?\n|\r\r/.exec(text)?.[0];
  if (firstEmptyLine?.endsWith('\n')) return source;
  return Buffer.from(text.replace(/\r?\r\n|\r/g, '\r\n'), 'latin1');
}

/** The parser discards the body of a multipart message whose boundary never occurs. */
function isBoundaryMissing({ headers }: MailParser, source: Buffer): boolean {
  const contentType = headers ? (headers.get('content-type') as StructuredHeader | undefined) : undefined;
  if (!contentType?.value?.toLowerCase().startsWith('multipart/')) return false;
  return !source.includes(`--${contentType.params.boundary}`);
}

/** In chunks, backpressure keeps the parser from running ahead of the file limit. */
function* splitIntoChunks(source: Uint8Array): Iterable<Uint8Array> {
  for (let offset = 0; offset < source.length; offset += CHUNK_BYTES) {
    yield source.subarray(offset, offset + CHUNK_BYTES);
  }
}

async function readFile({ filename, contentType, content, release }: AttachmentStream): Promise<MailFile> {
  const defaultFileName = contentType === 'message/rfc822' ? 'Message.eml' : 'Attachment';
  return {
    fileName: sanitizeFileName(filename ?? defaultFileName),
    mime: sanitizeMime(contentType),
    content: await buffer(content).finally(release),
  };
}

function getBody({ text = '', html = '', textConversionError }: MessageText) {
  const isTextWholeBody = text.trim() !== '' && !textConversionError;
  if (isTextWholeBody) return { body: toStorableText(text), unconvertedHtml: undefined };
  // Both can be present: a mailing list adds its plain-text footer to an HTML message.
  const conversion = convertHtmlToText(html);
  return {
    body: toStorableText(`${conversion.text.trimEnd()}\n\n${text.trim()}`),
    unconvertedHtml: conversion.isComplete ? undefined : html,
  };
}

async function readParts(parser: MailParser) {
  const files: MailFile[] = [];
  let messageText: MessageText = { type: 'text' };
  const parts: AsyncIterable<AttachmentStream | MessageText> = parser.iterator({ destroyOnReturn: false });
  for await (const part of parts) {
    if (part.type === 'text') {
      messageText = part;
    } else if (BODY_ALTERNATIVE_TYPES.includes(part.contentType)) {
      part.content.resume();
      part.release?.();
    } else if (files.length < MAX_FILE_COUNT) {
      files.push(await readFile(part));
    } else {
      throw new SmtpError(552, `The message has more than ${MAX_FILE_COUNT} files`);
    }
  }
  return { files, messageText };
}

/** @throws SmtpError as soon as it reaches a file beyond the limit, or the parser's error for unreadable MIME. */
export async function parseMail(source: Buffer, envelopeSender: string): Promise<InboundMail> {
  const chunks = splitIntoChunks(normalizeLineEndings(source));
  const parser = Readable.from(chunks, { objectMode: false }).pipe(new MailParser(PARSER_OPTIONS));
  // `once` rejects on the parser's error, after which the file that `readParts` is reading would never end.
  const [{ files, messageText }] = await Promise.all([readParts(parser), once(parser, 'end')]);
  return {
    messageId: parser.messageId,
    sender: toStorableText(parser.from?.value[0]?.address || envelopeSender),
    // An encoded word can hold line breaks.
    subject: toStorableText(parser.subject ?? '').replace(/[\r\n]+/g, ' '),
    ...getBody(messageText),
    files: isBoundaryMissing(parser, source) ? [...files, createSourceFile(source)] : files,
  };
}
