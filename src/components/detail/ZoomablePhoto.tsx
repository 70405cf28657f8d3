import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoKey } from '../../domain/photos/photo';
import { usePhoto } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { describePhoto } from '../grid/describe';
import { Notice } from '../ui';

export function ZoomablePhoto({ photoKey }: { photoKey: PhotoKey }) {
  const { device, dates } = useServices();
  const photo = usePhoto(photoKey);
  const [failedId, setFailedId] = useState<string | null>(null);
  if (!photo) return <Notice icon="image-outline" title={t('detail.gone')} />;
  if (failedId === photo.assetId)
    return <Notice icon="image-outline" title={t('detail.cannotShow')} />;

  return (
    <Zoomable isDoubleTapEnabled maxScale={8} style={styles.fill}>
      <View style={styles.picture}>
        <Image
          accessible
          accessibilityLabel={describePhoto(photo, dates)}
          source={device.photos.imageUri(photo.assetId, 'full')}
          cachePolicy="memory"
          contentFit="contain"
          onError={() => setFailedId(photo.assetId)}
          style={styles.fill}
        />
      </View>
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Phones decode a photo at its view's size, so the view is laid out larger to stay sharp zoomed in.
  picture: {
    position: 'absolute',
    inset: '-50%',
    transform: [{ scale: 0.5 }],
    pointerEvents: 'none',
  },
});
