import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { createProfile } from '@/test/support/factories';
import { createDeferred, createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import { renderApp, storeSession } from '@/test/support/render-app';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const IMAGE = {
  url: 'http://api.test/a.jpg',
  thumbnailUrl: 'http://api.test/b.jpg',
  blurhash: '00TI:j',
};
const resize = jest.fn();
const saveAsync = jest.fn();

function setPickedImage(width, height) {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.jpg', width, height }],
  });
}

async function pressInEditor(buttonName) {
  const user = await renderApp('/studio/profile');
  await user.press(await screen.findByRole('button', { name: buttonName }));
  return user;
}

async function saveProfile(user) {
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Changes saved.');
  return fakeApi.getRequests('updateCreator')[0].body;
}

beforeEach(() => {
  const profile = createProfile({ id: storeSession({ isCreator: true }).id, avatar: IMAGE });
  fakeApi.respondTo('getCreator', profile);
  fakeApi.respondTo('updateCreator', profile);
  fakeApi.respondTo('uploadImage', { imageKey: 'new-key', image: IMAGE });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  setPickedImage(400, 400);
  saveAsync.mockResolvedValue({ base64: Buffer.from([0xff, 0xd8, 0x00]).toString('base64') });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
});

describe('with photo access denied', () => {
  beforeEach(() => {
    requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  });

  it('explains why access is needed instead of opening the picker', async () => {
    await pressInEditor('Change avatar');

    expect(await screen.findByText(/needs your photo library/)).toBeVisible();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('offers a button to Settings', async () => {
    const user = await pressInEditor('Change avatar');

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(fakeNativeModules.openSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the explanation once access is granted', async () => {
    const user = await pressInEditor('Change avatar');
    await screen.findByText('Photo access is off');

    await user.press(screen.getByRole('button', { name: 'Change avatar' }));

    await waitFor(() => expect(screen.queryByText('Photo access is off')).toBeNull());
  });
});

it.each([
  [6000, 8000, [[{ height: 1024 }]]],
  [8000, 6000, [[{ width: 1024 }]]],
  [400, 400, []],
])('resizes a %i×%i avatar with the calls %j', async (width, height, expectedCalls) => {
  setPickedImage(width, height);

  await pressInEditor('Change avatar');

  await waitFor(() => expect(fakeApi.getRequests('uploadImage')).toHaveLength(1));
  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('uploads the encoded bytes', async () => {
  await pressInEditor('Change avatar');

  await waitFor(() => expect(fakeApi.getRequests('uploadImage')).toHaveLength(1));
  expect([...fakeApi.getRequests('uploadImage')[0].body]).toEqual([0xff, 0xd8, 0x00]);
});

it('saves only after the upload has finished', async () => {
  const upload = createDeferred();
  fakeApi.respondTo('uploadImage', upload.promise);
  const user = await pressInEditor('Change avatar');
  await screen.findByText('Uploading…');

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Wait for the image to finish uploading.');
  upload.resolve({ imageKey: 'new-key', image: IMAGE });
  await screen.findByText('Change avatar');

  expect(await saveProfile(user)).toHaveProperty('avatarKey', 'new-key');
});

it('keeps the saved avatar when the upload fails', async () => {
  fakeApi.respondTo('uploadImage', createErrorResponse(507, 'storage_full'));

  const user = await pressInEditor('Change avatar');
  await screen.findByText(/can’t store new files/);

  expect(await saveProfile(user)).not.toHaveProperty('avatarKey');
});

it('says so when the picked file is not an image', async () => {
  saveAsync.mockRejectedValue(new Error('Cannot decode'));

  await pressInEditor('Change avatar');

  expect(await screen.findByText(/isn’t an image we can read/)).toBeOnTheScreen();
});

it('sends a null key for a removed avatar', async () => {
  const user = await pressInEditor('Remove avatar');

  expect(await saveProfile(user)).toHaveProperty('avatarKey', null);
});
