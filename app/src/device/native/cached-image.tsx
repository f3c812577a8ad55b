import { Image } from 'expo-image';
import type { ImageView } from '../../ui';

export const CachedImage: ImageView = (props) => (
  <Image {...props} recyclingKey={props.source.uri} contentFit="cover" cachePolicy="memory-disk" />
);
