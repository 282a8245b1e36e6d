// Exports the iOS and Android bundles of the phone and the watch, and fails when one contains development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /(^|\/)(dev|testing)\//;

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.filter((source) => !source.includes('node_modules/') && DEVELOPMENT_SOURCE.test(source));
}

function checkBundles(projectDirectory: string, platforms: string[]): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-export-'));
  try {
    const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
    // The Hermes compiler has no build for Linux on Arm.
    const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    execFileSync(
      'npx',
      ['expo', 'export', ...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', outputDirectory],
      {
        cwd: projectDirectory,
        env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.daymark.example' },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );

    for (const platform of platforms) {
      const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
      const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
      if (!sourceMapName) throw new Error(`${bundleDirectory} contains no source map`);
      const sourceMapPath = path.join(bundleDirectory, sourceMapName);
      const developmentSources = listDevelopmentSources(sourceMapPath);
      if (developmentSources.length > 0) {
        throw new Error(`The ${platform} bundle of ${projectDirectory} contains ${developmentSources.join(', ')}`);
      }
      const { size } = statSync(sourceMapPath.replace(/\.map$/, ''));
      console.log(
        `${platform} bundle of ${projectDirectory}: ${(size / 1_000_000).toFixed(1)} MB, no development code`,
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkBundles('./', ['ios', 'android']);
checkBundles('watch/', ['android']);
