import ImageIcon from 'lucide-react-native/icons/image';
import { type ComponentType, createContext, type ReactNode, use, useCallback, useState } from 'react';
import { Image, type ImageStyle, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { radius, useColors } from './theme';

/** Draws a remote picture so that it covers its box. A phone hands in one that keeps pictures on disk. */
export type ImageView = ComponentType<{ source: { uri: string }; style: ImageStyle; onError: () => void }>;

export const PictureSource = createContext<{ serverUrl: string; ImageView?: ImageView }>({ serverUrl: '' });

interface PictureProps {
  /** A full address, or a path on our server. */
  url: string;
  /** Empty where the picture adds nothing to the text beside it. */
  alt: string;
  /** Width over height, for a picture as wide as its column. */
  ratio?: number;
  /** The side of a square thumbnail. */
  size?: number;
  /** Square corners, for the top of a card. */
  flush?: boolean;
}

export function Picture({ url, alt, ratio = 16 / 9, size, flush }: PictureProps): ReactNode {
  const { serverUrl, ImageView = Image } = use(PictureSource);
  const [failedUrl, setFailedUrl] = useState<string>();
  // In a browser, a new handler would load the picture again.
  const onError = useCallback(() => setFailedUrl(url), [url]);
  const shape = size
    ? { width: size, height: size, borderRadius: radius.control }
    : { width: '100%' as const, aspectRatio: ratio, borderRadius: flush ? 0 : radius.card };
  return (
    <View
      {...(alt && { accessible: true, role: 'img', 'aria-label': alt })}
      style={[styles.box, shape, { backgroundColor: useColors().fill }]}
    >
      {failedUrl === url ? (
        <Icon icon={ImageIcon} />
      ) : (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <ImageView
            source={{ uri: url.startsWith('/') ? serverUrl + url : url }}
            style={styles.image}
            onError={onError}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { flex: 1 },
});
