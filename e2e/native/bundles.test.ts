import assert from 'node:assert/strict';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { after, it } from 'node:test';
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY } from '../support/directories';
import { runExpo } from '../support/expo';

const exportDirectory = path.join(OUTPUT_DIRECTORY, 'bundles');
after(() => rm(exportDirectory, { recursive: true }));

// The Hermes compiler has no binary for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(MOBILE_DIRECTORY, ['export', '--source-maps', '--output-dir', exportDirectory, ...bytecodeOptions], {
  EXPO_PUBLIC_SERVER_URL: 'https://example.com',
});

async function readExportedJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = await readExportedJson('metadata.json');

async function listModulePaths(platform: string): Promise<string[]> {
  return (await readExportedJson(`${fileMetadata[platform].bundle}.map`)).sources;
}

for (const platform of ['ios', 'android']) {
  it(`bundles only the app and the contracts of our workspaces for ${platform}`, async () => {
    const modulePaths = await listModulePaths(platform);

    const workspaces = modulePaths.flatMap(
      (modulePath) => modulePath.match(/^\/((apps|packages)\/\w+|dev|e2e|bench)\//)?.[1] ?? [],
    );

    assert.deepEqual(new Set(workspaces), new Set(['apps/mobile', 'packages/contracts']));
  });

  it(`bundles Crashlytics for ${platform}`, async () => {
    assert.ok(
      (await listModulePaths(platform)).some((modulePath) => modulePath.includes('@react-native-firebase/crashlytics')),
    );
  });
}
