import {act, renderHook, waitFor} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import sharp from 'sharp';
import {useMealCamera} from '../../src/lib/photo/camera';
import {cameraFactory, imageOf, photoOutput, undisposed} from './nativePhotos';

jest.mock('react-native-nitro-image', () =>
  require('react-native-nitro-image/src'),
);
jest.mock('react-native-vision-camera', () =>
  require('react-native-vision-camera/src'),
);
jest.mock('react-native-nitro-modules', () => require('./nativePhotos').nitro);

const answerNextRequest = (status: string) =>
  cameraFactory.requestCameraPermission.mockImplementationOnce(async () => {
    cameraFactory.cameraPermissionStatus = status;
  });

const moveApp = (state: string) =>
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]: any) => listener(state)),
  );

function openCamera(permission: string) {
  cameraFactory.cameraPermissionStatus = permission;
  return renderHook(useMealCamera).result as any;
}

beforeEach(() => jest.clearAllMocks());

test('permission is asked for on opening, again on request, and then through settings', async () => {
  answerNextRequest('not-determined');
  const camera = openCamera('not-determined');
  await waitFor(() => expect(camera.current.status).toBe('refused'));
  expect(cameraFactory.requestCameraPermission).toHaveBeenCalledTimes(1);

  answerNextRequest('denied');
  await act(async () => camera.current.recover());
  expect(camera.current).toMatchObject({status: 'blocked', preview: null});

  camera.current.recover();
  expect(Linking.openSettings).toHaveBeenCalled();
  cameraFactory.cameraPermissionStatus = 'authorized';
  moveApp('active');
  act(() => camera.current.preview.props.onStarted());
  expect(camera.current.status).toBe('ready');
});

test('the camera stops in the background, and can be restarted after a fault', () => {
  const camera = openCamera('authorized');
  moveApp('background');
  expect(camera.current.preview.props.isActive).toBe(false);

  act(() => camera.current.preview.props.onError(new Error('In use')));
  expect(camera.current).toMatchObject({status: 'unavailable', preview: false});
  act(() => camera.current.recover());
  expect(camera.current.preview.props.device).toBe('back');
});

test('a capture is shrunk and stripped in memory, and its native objects are released', async () => {
  const frame = await sharp({
    create: {width: 1440, height: 1920, channels: 3, background: 'peru'},
  })
    .jpeg()
    .toBuffer();
  const captured = {toImageAsync: () => imageOf(frame), dispose: jest.fn()};
  photoOutput.capturePhoto.mockResolvedValue(captured);

  const {jpeg} = await openCamera('authorized').current.capture();
  const {width, height, exif} = await sharp(Buffer.from(jpeg)).metadata();
  expect([width, height, exif]).toEqual([768, 1024, undefined]);
  expect(captured.dispose).toHaveBeenCalled();
  expect(undisposed.size).toBe(0);
});
