import Printer from 'react-native-print';
import { printPdf } from './print';

jest.mock('react-native-print', () => ({ print: jest.fn() }));

test('the printer is given a bare path', async () => {
  await printPdf('file:///cache/Invoice%207.pdf', 'Invoice 7');

  expect(Printer.print.mock.lastCall[0].filePath).toBe('/cache/Invoice 7.pdf');
});
