import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewfinderProps } from '../../device/camera';
import { scaledPixels, scaleToFit } from '../../domain/geometry';
import { useServices } from '../../hooks/useServices';
import { useSize } from '../../hooks/useSize';
import { t } from '../../i18n';
import { radius, size, spacing, useColors } from '../../theme';
import { Button, ButtonRow, IconButton, Notice, Tappable } from '../ui';
import { useCapture } from './useCapture';

/** iOS crops the photo to the preview's shape, so the preview has the sensor's. */
const SENSOR = { width: 3, height: 4 };

const FLASH = {
  off: { icon: 'flash-off-outline', next: 'auto' },
  auto: { icon: 'flash-outline', next: 'on' },
  on: { icon: 'flash', next: 'off' },
} as const;

export function Shooting() {
  const { Viewfinder } = useServices().device.camera;
  const colors = useColors();
  const [room, onLayout] = useSize();
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [flash, setFlash] = useState<ViewfinderProps['flash']>('off');
  const { shutter, still, capture, isCapturing, keep, isKeeping, retake } = useCapture();

  if (status === 'failed' && !still) {
    return (
      <Notice icon="camera-outline" title={t('camera.failed')} body={t('camera.failedBody')}>
        <Button label={t('common.tryAgain')} onPress={() => setStatus('starting')} />
      </Notice>
    );
  }

  return (
    <>
      <View onLayout={onLayout} style={styles.stage}>
        <View
          style={[
            scaledPixels(SENSOR, scaleToFit(SENSOR, room)),
            { backgroundColor: colors.stage },
          ]}
        >
          <Viewfinder
            ref={shutter}
            facing={facing}
            flash={flash}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
          {still && (
            <Image
              accessible
              accessibilityLabel={t('camera.still')}
              source={still}
              cachePolicy="none"
              contentFit="contain"
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.stage }]}
            />
          )}
        </View>
      </View>
      <View style={styles.controls}>
        {still ? (
          <ButtonRow>
            <Button look="soft" label={t('camera.retake')} disabled={isKeeping} onPress={retake} />
            <Button label={t('camera.use')} onPress={keep} />
          </ButtonRow>
        ) : (
          <View style={styles.shooting}>
            <IconButton
              icon={FLASH[flash].icon}
              color={flash === 'on' ? 'accent' : 'text'}
              label={t(`camera.flash.${flash}`)}
              onPress={() => setFlash(FLASH[flash].next)}
            />
            <Tappable
              aria-label={t('camera.shutter')}
              disabled={status !== 'ready' || isCapturing}
              onPress={capture}
              style={[styles.ring, { borderColor: colors.text }]}
            >
              <View style={[styles.shutter, { backgroundColor: colors.text }]} />
            </Tappable>
            <IconButton
              icon="camera-reverse-outline"
              label={t('camera.switch')}
              disabled={isCapturing}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: {
    width: '100%',
    maxWidth: size.readable,
    minHeight: 96,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  shooting: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  ring: { width: 72, height: 72, padding: 4, borderWidth: 3, borderRadius: radius.pill },
  shutter: { flex: 1, borderRadius: radius.pill },
});
