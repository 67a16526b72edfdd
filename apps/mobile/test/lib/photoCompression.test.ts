import { ImageManipulator } from 'expo-image-manipulator';
import { compressPhoto } from '../../src/lib/photoCompression';

function mockImage(width: number, height: number) {
  const image = { width, height, saveAsync: jest.fn(async () => ({ uri: 'file:///copy' })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(context as never);
  return { image, context };
}

describe('compressPhoto', () => {
  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [2048, 100, []],
  ])('resizes a %i by %i photo with the calls %j', async (width, height, expectedCalls) => {
    const { context } = mockImage(width, height);

    await compressPhoto('file:///photo.heic');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('saves a logo as PNG', async () => {
    const { image } = mockImage(100, 100);

    await compressPhoto('file:///logo.png', true);

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
  });
});
