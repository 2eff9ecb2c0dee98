import ImageResizer from '@bam.tech/react-native-image-resizer';
import { shrinkImage } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ uri: 'file:///small.jpg' })),
}));

async function optionsForPortrait() {
  await shrinkImage('file:///portrait.heic');
  const [, width, height, format, , rotation, , keepMeta, fit] =
    ImageResizer.createResizedImage.mock.lastCall;
  return { width, height, format, rotation, keepMeta, ...fit };
}

test('a photo is turned by its own EXIF rotation and no further', async () => {
  expect(await optionsForPortrait()).toMatchObject({ rotation: 0 });
});

test('a photo loses its metadata, and so its position', async () => {
  expect(await optionsForPortrait()).toMatchObject({ keepMeta: false });
});

test('a photo keeps its shape and is never enlarged', async () => {
  expect(await optionsForPortrait()).toMatchObject({
    width: 2000,
    height: 2000,
    mode: 'contain',
    onlyScaleDown: true,
  });
});
