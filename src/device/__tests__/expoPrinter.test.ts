import { printToFileAsync } from 'expo-print';

import { expoPrinter } from '../expoPrinter';

const mockMove = jest.fn(async (_sourceUri: string, _destinationUri: string, _options: unknown) => undefined);

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    move: (destination: { uri: string }, options: unknown) => mockMove(uri, destination.uri, options),
  })),
}));
jest.mock('../expoFiles', () => ({
  prepareExportFile: (name: string) => ({ uri: `cache/exports/${name}` }),
}));

const REQUEST = {
  html: '<p>Report</p>',
  page: { widthPt: 595, heightPt: 842, marginPt: 42 },
  fileName: 'report.pdf',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/Print/uuid.pdf', numberOfPages: 1 });
});

it('passes the page size and margins, and a fixed text zoom', async () => {
  await expoPrinter.printToPdf(REQUEST);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

it('moves the PDF to fileName, replacing an earlier export', async () => {
  const file = await expoPrinter.printToPdf(REQUEST);
  expect(mockMove).toHaveBeenCalledWith('cache/Print/uuid.pdf', file.uri, { overwrite: true });
  expect(file).toEqual({ name: 'report.pdf', uri: 'cache/exports/report.pdf' });
});

it('rejects when the move fails', async () => {
  mockMove.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(expoPrinter.printToPdf(REQUEST)).rejects.toThrow('ENOSPC');
});
