// Checks the output of `expo export` in build/release for size and for development code.
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '..', 'build', 'release');
const MAX_ANDROID_BYTES = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;
const ENTRY_SOURCE = '/index.js';
const DEMO_BUSINESS_NAME = 'Redgum Haulage';

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function listProblems(platform, bundlePath) {
  const bytecode = fs.readFileSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  const problems = sources
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `contains the development module ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(`source map paths must be relative to the project root, as in ${ENTRY_SOURCE}`);
  }
  if (bytecode.includes(DEMO_BUSINESS_NAME)) {
    problems.push(`contains the demo business name "${DEMO_BUSINESS_NAME}"`);
  }
  if (platform === 'android' && bytecode.length > MAX_ANDROID_BYTES) {
    problems.push(`must be at most ${MAX_ANDROID_BYTES} bytes, received ${bytecode.length}`);
  }
  return problems;
}

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  console.log(`${platform} bundle: ${fs.statSync(bundlePath).size} bytes`);
  for (const problem of listProblems(platform, bundlePath)) {
    console.error(`${platform} bundle: ${problem}`);
    process.exitCode = 1;
  }
}
