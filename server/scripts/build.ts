import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/main.ts', 'src/mailWorker.ts', 'src/migrate.ts', 'src/setPlan.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  packages: 'external',
  // The domain package is TypeScript source, so it is inlined.
  alias: { '@daymark/domain': '../domain/src/index.ts' },
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});
