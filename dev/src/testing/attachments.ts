import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { sampleFiles, type SampleFile } from '../standIns/sampleFiles';
import type { TestControls } from '../standIns/testDevice';
import { tap } from './gestures';

type Phone = Pick<TestControls, 'setNextFilePick'>;

/** Picks a file on the open form, and waits until the form has dealt with it. */
export async function attach(
  phone: Phone,
  file: SampleFile = sampleFiles.jpeg(),
  source = 'Take a photo',
) {
  phone.setNextFilePick(file);
  await tap('Add a photo or PDF');
  await tap(source);
  await waitFor(() =>
    expect(screen.queryByRole('button', { busy: true })).not.toBeOnTheScreen(),
  );
}
