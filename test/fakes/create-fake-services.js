import { createFakeKeyValueStore } from './create-fake-key-value-store';
import { FakeDatePicker } from './FakeDatePicker';

const DEFAULT_NOW = new Date(2027, 0, 8, 12).getTime();

// Shared by all instances, so that ids stay unique when a test restarts the app on the same store.
let idCount = 0;

function createId() {
  idCount += 1;
  return `fake-id-${idCount}`;
}

/**
 * Returns App's `services` with a clock fixed at `now` (milliseconds) and Jest mocks for device
 * calls. `pickFile` reports a cancel unless `setNextPickedFile` has queued a file.
 */
export function createFakeServices({
  now = DEFAULT_NOW,
  keyValueStore = createFakeKeyValueStore(),
} = {}) {
  const pickFile = jest.fn(async () => null);

  function setNextPickedFile({
    text,
    name = 'statement.csv',
    sizeBytes = Buffer.byteLength(text),
  }) {
    pickFile.mockResolvedValueOnce({ name, sizeBytes, readText: async () => text });
  }

  return {
    keyValueStore,
    getNow: () => now,
    createId,
    copyText: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
    shareText: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    pickFile,
    deleteCachedFiles: jest.fn(async () => {}),
    DatePicker: FakeDatePicker,
    setNextPickedFile,
  };
}
