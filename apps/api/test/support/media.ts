import sharp from 'sharp';
import type { TestUser } from './users';

export function createImage(width = 60, height = 40, background = '#3366aa') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function postMedia(user: TestUser, content: Buffer, kind = 'photo', fileName = 'upload.jpg') {
  return user.client.post('/media').query({ kind }).attach('file', content, fileName);
}

/** Uploads a JPEG and returns its media key. */
export async function uploadTestPhoto(user: TestUser, image = createImage()): Promise<string> {
  const response = await postMedia(user, await image.jpeg().toBuffer()).expect(201);
  return response.body.key;
}

/** Uploads a file and returns its media key. */
export async function uploadTestFile(user: TestUser, content = 'drawing', fileName = 'plan.pdf'): Promise<string> {
  const response = await postMedia(user, Buffer.from(content), 'file', fileName).expect(201);
  return response.body.key;
}
