import { Platform } from 'react-native';
import type { BuildSettings } from '../config/buildSettings';
import { camera } from './adapters/camera';
import { createConnectivity } from './adapters/connectivity';
import { createCrashReporter } from './adapters/crashReporter';
import { DatePickerDialog, DatePickerSheet } from './adapters/datePicker';
import { choosePdf } from './adapters/documentPicker';
import { fileSystem } from './adapters/fileSystem';
import { choosePhoto, takePhoto } from './adapters/imagePicker';
import { shrinkImage } from './adapters/imageResizer';
import { keychain } from './adapters/keychain';
import { location } from './adapters/location';
import { createMap } from './adapters/map';
import { createNotifications } from './adapters/notifications';
import { passkeys } from './adapters/passkeys';
import { PdfView } from './adapters/PdfView';
import { printPdf } from './adapters/print';
import { sharePdf, shareText } from './adapters/share';
import { storage } from './adapters/storage';
import { system } from './adapters/system';
import type { Device } from './types';

export function createRealDevice(settings: BuildSettings): Device {
  const crashReporter = createCrashReporter(settings.reportsCrashes);

  return {
    storage,
    keychain,
    connectivity: createConnectivity(settings.apiUrl),
    location,
    system,
    crashReporter,
    DatePicker: Platform.OS === 'android' ? DatePickerDialog : DatePickerSheet,
    camera,
    files: { takePhoto, choosePhoto, choosePdf, shrinkImage, ...fileSystem },
    documents: { PdfView, print: printPdf, share: sharePdf },
    notifications: createNotifications(crashReporter),
    map: createMap(settings.mapboxToken),
    passkeys,
    shareText,
  };
}
