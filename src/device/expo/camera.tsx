import type * as CameraModule from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../camera';

export function expoCamera({ Camera: permissions, CameraView }: typeof CameraModule): Camera {
  function Viewfinder({ ref, facing, flash, onReady, onError }: ViewfinderProps) {
    const view = useRef<CameraModule.CameraView>(null);

    useImperativeHandle(ref, () => ({
      async capture() {
        const picture = await view.current?.takePictureAsync({
          exif: true,
          quality: 0.95,
          imageType: 'jpg',
        });
        // iOS resolves without a file when it could not write one.
        if (!picture?.uri) throw new Error('The camera saved no file');
        return picture.uri;
      },
    }));

    return (
      <CameraView
        ref={view}
        facing={facing}
        flash={flash}
        onCameraReady={onReady}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    Viewfinder,
    getAccess: async () => (await permissions.getCameraPermissionsAsync()).status,
    requestAccess: async () => (await permissions.requestCameraPermissionsAsync()).status,
  };
}
