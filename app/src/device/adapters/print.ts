import Printer from 'react-native-print';
import { toPath } from './fileUri';

export async function printPdf(uri: string, title: string) {
  await Printer.print({ filePath: toPath(uri), jobName: title });
}
