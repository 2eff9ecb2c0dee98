import ImageResizer from '@bam.tech/react-native-image-resizer';

// Enough to read a receipt's small print.
const LONGEST_SIDE = 2000;
const QUALITY = 80;
// The resizer turns a photo upright by itself.
const FURTHER_ROTATION = 0;
const TEMPORARY_FOLDER = null;
// A photo's metadata says where it was taken.
const KEEPS_METADATA = false;

export async function shrinkImage(uri: string) {
  const shrunk = await ImageResizer.createResizedImage(
    uri,
    LONGEST_SIDE,
    LONGEST_SIDE,
    'JPEG',
    QUALITY,
    FURTHER_ROTATION,
    TEMPORARY_FOLDER,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return shrunk.uri;
}
