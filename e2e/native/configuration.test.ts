import assert from 'node:assert/strict';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY } from '../support/directories';
import { runExpo } from '../support/expo';

// Inside the repository, so that the copy resolves the installed packages.
const projectDirectory = path.join(OUTPUT_DIRECTORY, 'prebuild');
after(() => rm(projectDirectory, { recursive: true }));

for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets']) {
  await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
}
await writeFile(path.join(projectDirectory, 'google-services.json'), '{}');
await writeFile(path.join(projectDirectory, 'GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
runExpo(projectDirectory, ['prebuild', '--clean', '--no-install']);

const infoPlist = await readFile(path.join(projectDirectory, 'ios/Tiebeam/Info.plist'), 'utf8');
const manifest = await readFile(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');

describe('Info.plist', () => {
  for (const resourceName of ['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd']) {
    it(`explains the use of ${resourceName} in our own words`, () => {
      assert.match(infoPlist, new RegExp(`<key>NS${resourceName}UsageDescription</key>\\s*<string>Tiebeam `));
    });
  }

  it('registers the tiebeam scheme', () => {
    assert.match(infoPlist, /<string>tiebeam<\/string>/);
  });

  it('is accompanied by the Firebase file', async () => {
    assert.ok((await readdir(path.join(projectDirectory, 'ios/Tiebeam'))).includes('GoogleService-Info.plist'));
  });
});

describe('AndroidManifest.xml', () => {
  for (const permission of ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'READ_MEDIA_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    it(`removes ${permission}`, () => {
      assert.ok(manifest.includes(`android.permission.${permission}" tools:node="remove"`));
    });
  }

  it('turns off backups, which would restore the outbox without its token', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  it('keeps the layout left to right', () => {
    assert.match(manifest, /android:supportsRtl="false"/);
  });

  it('claims no web host, so a QR code opens in a browser', () => {
    assert.doesNotMatch(manifest, /android:host=/);
  });
});
