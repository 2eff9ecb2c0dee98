import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { choosePhoto, takePhoto } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('a taken photo comes with its uri and name', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/1.jpg', fileName: '1.jpg' }],
  });

  expect(await takePhoto()).toEqual({
    status: 'picked',
    uri: 'file:///tmp/1.jpg',
    name: '1.jpg',
  });
});

test('a denied camera is never opened', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await takePhoto()).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
])('the answer %j means %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await choosePhoto()).toEqual({ status });
});

test('any other error rejects with its reason', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(choosePhoto()).rejects.toThrow('Activity error');
});
