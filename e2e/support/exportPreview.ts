import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve(__dirname, '../.output/preview');

/** Playwright's global setup. `REUSE_PREVIEW=1` skips it, for runs that change only tests. */
export default function exportPreview() {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: path.resolve(__dirname, '../../dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
