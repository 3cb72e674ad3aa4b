// Runs `expo prebuild` on a temporary copy of the configuration and reads the generated projects.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '..', '..', '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

let outputDirectory;

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tallyroo-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  const cliPath = path.join(modulesDirectory, 'expo', 'bin', 'cli');
  execFileSync(process.execPath, [cliPath, 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function readGeneratedText(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

async function readManifest(sourceSet) {
  const text = readGeneratedText(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await XML.parseXMLAsync(text)).manifest;
}

function listPermissions(manifest, { isBlocked }) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name']);
}

async function listDependencyPermissions() {
  const { packages } = JSON.parse(fs.readFileSync(path.join(PROJECT_ROOT, 'package-lock.json')));
  const documents = await Promise.all(
    Object.keys(packages)
      .filter(packagePath => packagePath.startsWith('node_modules'))
      .map(packagePath =>
        path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(manifestPath => fs.existsSync(manifestPath))
      .map(manifestPath => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.flatMap(({ manifest }) => listPermissions(manifest, { isBlocked: false }));
}

describe('Android', () => {
  test('the release manifest requests no permission', async () => {
    expect(listPermissions(await readManifest('main'), { isBlocked: false })).toEqual([]);
  });

  test('every permission that a dependency declares is blocked', async () => {
    const dependencyPermissions = await listDependencyPermissions();
    const blockedPermissions = listPermissions(await readManifest('main'), { isBlocked: true });

    expect(dependencyPermissions).toContain('android.permission.INTERNET');
    expect(blockedPermissions).toEqual(expect.arrayContaining(dependencyPermissions));
  });

  test.each(['debug', 'debugOptimized'])('a %s build requests INTERNET', async buildType => {
    const permissions = listPermissions(await readManifest(buildType), { isBlocked: false });

    expect(permissions).toContain('android.permission.INTERNET');
  });

  test('the application disables backup and references the extraction rules', async () => {
    const { application } = await readManifest('main');

    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the database', async section => {
    const text = readGeneratedText('android/app/src/main/res/xml/data_extraction_rules.xml');
    const rules = (await XML.parseXMLAsync(text))['data-extraction-rules'];

    expect(rules[section][0].exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
  });

  test('the database can grow to 512 MB', () => {
    expect(readGeneratedText('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
  });

  test('over-the-air updates are disabled', async () => {
    const { application } = await readManifest('main');

    expect(application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedText('ios/Tallyroo/Info.plist');

  test('the key-value store is excluded from iCloud backup', () => {
    expect(readInfoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test('Info.plist declares no permission prompt', () => {
    expect(readInfoPlist()).not.toContain('UsageDescription');
  });

  test('over-the-air updates are disabled', () => {
    expect(readGeneratedText('ios/Tallyroo/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});
