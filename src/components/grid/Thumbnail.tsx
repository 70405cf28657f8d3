import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme';

interface Props {
  /** Without one, an empty tile holds the place. */
  assetId: string | undefined;
  /** Keeps the last picture until the next has loaded. Never for one that can be tapped. */
  lingers?: boolean;
  style: StyleProp<ImageStyle>;
}

export function Thumbnail({ assetId, lingers, style }: Props) {
  const { photos } = useServices().device;
  const { field } = useColors();
  return (
    <Image
      accessibilityLabel=""
      source={assetId ? photos.imageUri(assetId, 'thumbnail') : null}
      recyclingKey={lingers ? undefined : assetId}
      cachePolicy="memory"
      style={[{ backgroundColor: field }, style]}
    />
  );
}
