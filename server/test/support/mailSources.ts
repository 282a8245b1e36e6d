/** One MIME entity: a whole message, or a part of one. */
export function formatEntity(headers: string[], body: string): string {
  return `${headers.map((header) => `${header}\r\n`).join('')}\r\n${body}`;
}

export function formatMultipart(parts: string[], boundary = 'part'): string {
  const body = `${parts.map((part) => `--${boundary}\r\n${part}\r\n`).join('')}--${boundary}--`;
  return formatEntity([`Content-Type: multipart/mixed; boundary=${boundary}`], body);
}

export function formatFiles(fileCount: number, content: string): string {
  const headers = ['Content-Disposition: attachment; filename=scan.bin', 'Content-Transfer-Encoding: base64'];
  return formatMultipart(Array<string>(fileCount).fill(formatEntity(headers, content)));
}
