import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme';

interface Props {
  /** Without one, an empty tile holds the place. */
  assetId: string | undefined;
  style: StyleProp<ImageStyle>;
}

export function Thumbnail({ assetId, style }: Props) {
  const { photos } = useServices().device;
  const { field } = useColors();
  return (
    <Image
      accessibilityLabel=""
      source={assetId ? photos.imageUri(assetId, 'thumbnail') : null}
      recyclingKey={assetId}
      cachePolicy="memory"
      style={[{ backgroundColor: field }, style]}
    />
  );
}
