// expo-file-system runs on the in-memory native module that it ships for jest-expo.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { deleteCachedFiles } from '../../../src/services/cached-files';
import { pickFile } from '../../../src/services/file-picker';
import { sharePdf, shareText } from '../../../src/services/sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const TEXT_OPTIONS = { fileName: 'summary.txt', mimeType: 'text/plain' };
const PDF_OPTIONS = { fileName: 'summary.pdf' };
const HOUR_MS = 3_600_000;

function writeCacheFile(relativePath, content) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function setPickedContent(content) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const { uri } = writeCacheFile('DocumentPicker/copy.csv', content);
    return { canceled: false, assets: [{ name: 'statement.csv', uri }] };
  });
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(async () => {
  jest.restoreAllMocks();
  await deleteCachedFiles();
  isAvailableAsync.mockResolvedValue(true);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  printToFileAsync.mockImplementation(async ({ html }) => writeCacheFile('Print/1.pdf', html));
});

describe('shareText', () => {
  test('shares a file with the given name and MIME type', async () => {
    await shareText('1A $10', TEXT_OPTIONS);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/summary\.txt$/), {
      mimeType: 'text/plain',
    });
  });

  test('replaces an earlier export with the same name', async () => {
    await shareText('1A $1,000', TEXT_OPTIONS);
    await shareText('1A $20', TEXT_OPTIONS);

    expect(await getSharedFile().text()).toBe('1A $20');
  });

  test.each([
    { ageHours: 23, isKept: true },
    { ageHours: 25, isKept: false },
  ])('keeps an export that is $ageHours hours old: $isKept', async ({ ageHours, isKept }) => {
    await shareText('1A $10', TEXT_OPTIONS);
    const earlierFile = getSharedFile();
    jest.spyOn(Date, 'now').mockReturnValue(earlierFile.lastModified + ageHours * HOUR_MS);

    await shareText('', { fileName: 'lines.csv', mimeType: 'text/csv' });

    expect(earlierFile.exists).toBe(isKept);
  });

  test('rejects when sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);

    await expect(shareText('', TEXT_OPTIONS)).rejects.toMatchObject({ code: 'sharingUnavailable' });
  });
});

describe('sharePdf', () => {
  test('prints on A4 pages', async () => {
    await sharePdf('<p>BAS</p>', PDF_OPTIONS);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });

  test('shares the PDF under the given name', async () => {
    await sharePdf('<p>BAS</p>', PDF_OPTIONS);

    expect(getSharedFile().name).toBe('summary.pdf');
  });

  test('replaces an earlier PDF with the same name', async () => {
    await sharePdf('<p>Draft</p>', PDF_OPTIONS);
    await sharePdf('<p>Finalised</p>', PDF_OPTIONS);

    expect(await getSharedFile().text()).toBe('<p>Finalised</p>');
  });
});

describe('pickFile', () => {
  test('returns null after a cancel', async () => {
    expect(await pickFile()).toBeNull();
  });

  test('reports the size when the document provider does not', async () => {
    setPickedContent('Date,Amount');

    expect(await pickFile()).toMatchObject({ name: 'statement.csv', sizeBytes: 11 });
  });

  test('replaces a byte that is not UTF-8 and reads the rest', async () => {
    setPickedContent(Uint8Array.from(Buffer.from('Café,4.50', 'latin1')));

    const pickedFile = await pickFile();

    expect(await pickedFile.readText()).toBe('Caf\uFFFD,4.50');
  });

  test('deletes the copy of the previous file', async () => {
    const previousCopy = writeCacheFile('DocumentPicker/previous.csv', 'Date,Amount');

    await pickFile();

    expect(previousCopy.exists).toBe(false);
  });
});

test.each(['Exports/backup.json', 'Print/1.pdf', 'DocumentPicker/copy.csv'])(
  'deleteCachedFiles deletes %s',
  async relativePath => {
    const file = writeCacheFile(relativePath, 'records');

    await deleteCachedFiles();

    expect(file.exists).toBe(false);
  },
);
