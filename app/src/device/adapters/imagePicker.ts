import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PickResult } from '../types';
import { camera } from './camera';

function toResult(response: ImagePickerResponse): PickResult {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };

  const photo = response.assets?.[0];
  if (!photo?.uri) {
    const reason = response.errorMessage ?? response.errorCode ?? 'no file';
    throw new Error(`The photo picker failed: ${reason}`);
  }
  return {
    status: 'picked',
    uri: photo.uri,
    name: photo.fileName ?? 'photo.jpg',
  };
}

export async function takePhoto(): Promise<PickResult> {
  // The picker never asks: Android fails, and iOS shows a black viewfinder.
  if (!(await camera.requestPermission())) return { status: 'denied' };
  return toResult(
    await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  );
}

export async function choosePhoto(): Promise<PickResult> {
  return toResult(await launchImageLibrary({ mediaType: 'photo' }));
}
