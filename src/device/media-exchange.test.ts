import { launchImageLibraryAsync } from 'expo-image-picker';

import { videoPicker } from './media-exchange';

jest.mock('expo-image-picker');
jest.mock('expo-media-library', () => ({}));

it.each([
  ['file:///cache/clip.MOV', 'mov'],
  ['file:///app.cache/clip', 'mp4'],
])('gives uri=%s the extension %s', async (uri, extension) => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, width: 1920, height: 1080 }] });

  expect(await videoPicker.pickVideo()).toEqual({ uri, extension });
});

it('resolves with null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await videoPicker.pickVideo()).toBeNull();
});
