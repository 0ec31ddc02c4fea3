import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'output.pdf' })) }));

const HTML = '<head></head><body>Text</body>';
const PAGE_SIZE = { width: 612, height: 792 };

test.each([
  ['ios', { html: HTML, margins: { top: 40, right: 40, bottom: 40, left: 40 } }],
  [
    'android',
    { html: '<head><style>@page { margin: 40pt; }</style></head><body>Text</body>', textZoom: 100 },
  ],
])('applies the margin once on %s', async (platformName, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  expect(await pdfPrinter.printToFile(HTML, { ...PAGE_SIZE, margin: 40 })).toBe('output.pdf');
  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...PAGE_SIZE, ...expectedOptions });
});
