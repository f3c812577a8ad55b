import { addPicture, PICTURE_LIMIT_MB } from '@campus/core/features/media/contract';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { Contents } from '../../../dev/import-text';
import { test } from '../../support/api-test';
import type { TestCampus } from '../../support/campus';
import { postHeadersOnly } from '../../support/uploads';

const createPhoto = () =>
  sharp({ create: { width: 2560, height: 1280, channels: 3, background: 'teal' } }).jpeg();

async function uploadPicture(campus: TestCampus, contents: Contents) {
  const editor = await campus.signIn('editor');
  const { url } = await editor(addPicture, {}, { file: new Blob([contents]) });
  const response = await fetch(campus.url + url);
  return sharp(await response.arrayBuffer()).metadata();
}

test('a photo is rotated upright and resized to 1280 pixels', async ({ campus }) => {
  const photo = await createPhoto().withMetadata({ orientation: 6 }).toBuffer();
  expect(await uploadPicture(campus, photo)).toMatchObject({ format: 'webp', width: 640, height: 1280 });
});

test("a photo's EXIF metadata is stripped", async ({ campus }) => {
  const photo = await createPhoto()
    .withExif({ IFD3: { GPSLatitude: '42/1 27/1 0/1' } })
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await uploadPicture(campus, photo)).exif).toBeUndefined();
});

test.for([
  ['a file that is not a picture', '<html><script>alert(1)</script></html>'],
  [
    'a picture over the pixel limit',
    '<svg xmlns="http://www.w3.org/2000/svg" width="30000" height="30000"/>',
  ],
] as const)('%s is refused', async ([, contents], { campus }) => {
  await expect(uploadPicture(campus, contents)).rejects.toThrow('up to 110 megapixels');
});

test('a picture over the size limit is refused before its body is sent', async ({ campus }) => {
  expect(await postHeadersOnly(campus, addPicture.path, PICTURE_LIMIT_MB * 2 ** 20 + 1)).toEqual({
    code: 'too_large',
    message: 'That file is too large. The limit is 20 MB.',
  });
});
