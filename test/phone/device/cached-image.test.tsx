import { render } from '@testing-library/react-native';
import { CachedImage } from '../../../app/src/device/native/cached-image';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

test('caches an image on disk, for offline use', () => {
  const source = { uri: 'https://app.example.edu/media/1' };
  expect(render(<CachedImage source={source} />).toJSON().props).toMatchObject({
    source,
    cachePolicy: 'memory-disk',
  });
});
