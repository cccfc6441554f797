import { sharing } from '../sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { downloadFile, exists, unlink } = jest.requireMock(
  '@dr.pogodin/react-native-fs',
);
const Share = jest.requireMock('react-native-share');

const invoice = {
  url: 'https://api.example/invoices/1/pdf',
  headers: { Authorization: 'Bearer session-token' },
  fileName: 'invoice.pdf',
};

beforeEach(() => {
  jest.resetAllMocks();
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 200 }),
  });
});

it('downloads the PDF into the cache directory with the given headers', async () => {
  await sharing.sharePdf(invoice);

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fromUrl: invoice.url,
      headers: invoice.headers,
      toFile: '/cache/downloads/invoice.pdf',
      cacheable: false,
    }),
  );
});

it('replaces the slashes of an invoice number in the file name', async () => {
  await sharing.sharePdf({ ...invoice, fileName: 'INV/26-27/000001.pdf' });

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      toFile: '/cache/downloads/INV-26-27-000001.pdf',
    }),
  );
});

it('shares the downloaded file without failing on dismissal', async () => {
  await sharing.sharePdf(invoice);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/downloads/invoice.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('rejects and shares nothing when the server refuses the download', async () => {
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 401 }),
  });

  await expect(sharing.sharePdf(invoice)).rejects.toThrow(
    'returned status 401',
  );
  expect(Share.open).not.toHaveBeenCalled();
});

it('rejects when the connection fails', async () => {
  const error = new Error('Unable to resolve host');
  downloadFile.mockReturnValue({ promise: Promise.reject(error) });

  await expect(sharing.sharePdf(invoice)).rejects.toBe(error);
});

it('rejects when iOS suspends an interrupted download', async () => {
  downloadFile.mockReturnValue({ promise: new Promise(() => {}) });
  const result = sharing.sharePdf(invoice);
  await jest.advanceTimersByTimeAsync(0);
  const [options] = downloadFile.mock.lastCall;

  options.resumable();

  await expect(result).rejects.toThrow('was interrupted');
});

it('shares text without failing on dismissal', async () => {
  await sharing.shareText('Use my code');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Use my code',
    failOnCancel: false,
  });
});

it('deletes the download directory', async () => {
  exists.mockResolvedValue(true);

  await sharing.deleteDownloads();

  expect(unlink).toHaveBeenCalledWith('/cache/downloads');
});

it('deletes nothing when the download directory does not exist', async () => {
  exists.mockResolvedValue(false);

  await sharing.deleteDownloads();

  expect(unlink).not.toHaveBeenCalled();
});
