import { Linter } from 'eslint';
import eslintConfig from '../../../eslint.config';

function lintSource(code) {
  const messages = new Linter().verify(code, eslintConfig, 'src/services/example.js');
  return messages.map(({ message }) => message).join('\n');
}

test.each([
  "fetch('/rates');",
  "globalThis.fetch('/rates');",
  'new XMLHttpRequest();',
  "new WebSocket('/rates');",
  "new EventSource('/rates');",
  "navigator.sendBeacon('/events');",
  "export { fetch } from 'expo/fetch';",
  "export { uploadAsync } from 'expo-file-system/legacy';",
  "export { Linking } from 'react-native';",
  "import { File } from 'expo-file-system'; File.downloadFileAsync('/rates');",
  "import { File } from 'expo-file-system'; new File('backup.json').upload('/backups');",
])('ESLint rejects the network API in: %s', code => {
  expect(lintSource(code)).toContain('Tallyroo makes no network calls.');
});

test('ESLint rejects an import of development code', () => {
  expect(lintSource("import '../../dev/demo/seed-demo-data';")).toContain(
    'The release must build without development code.',
  );
});

test('ESLint accepts local file access', () => {
  expect(lintSource("import { File } from 'expo-file-system'; new File('a.txt').write('');")).toBe(
    '',
  );
});
