import * as ExpoCamera from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import type { Camera, Shutter, ViewfinderProps } from '../../src/device/camera';
import { expoCamera } from '../../src/device/expo/camera';
import type { PhoneLink } from './phoneLink';

const SENSOR = { width: 750, height: 1000 };

function StandInViewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const scene = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const canvas = new OffscreenCanvas(SENSOR.width, SENSOR.height);
      if (scene.current)
        canvas.getContext('2d')?.drawImage(scene.current, 0, 0, SENSOR.width, SENSOR.height);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  }));

  return (
    <img
      ref={scene}
      className="viewfinder"
      alt=""
      src={`/dev/scene/${facing}`}
      onLoad={onReady}
      onError={onError}
    />
  );
}

const { Viewfinder: ExpoViewfinder } = expoCamera(ExpoCamera);

/** In a browser, expo-camera says that it is ready before its video has a frame. */
function WebcamViewfinder({ ref, ...props }: ViewfinderProps) {
  const shutter = useRef<Shutter>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const video = document.querySelector('video');
      while (video?.isConnected && video.readyState < video.HAVE_ENOUGH_DATA)
        await new Promise(requestAnimationFrame);
      if (!shutter.current) throw new Error('The camera has closed');
      return shutter.current.capture();
    },
  }));

  return <ExpoViewfinder ref={shutter} {...props} />;
}

export async function browserCamera(phone: PhoneLink): Promise<Camera> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return {
    Viewfinder: devices.some(({ kind }) => kind === 'videoinput')
      ? WebcamViewfinder
      : StandInViewfinder,
    getAccess: async () => phone.settings().camera,
    async requestAccess() {
      if (phone.settings().camera === 'undetermined') await phone.change({ camera: 'granted' });
      return phone.settings().camera;
    },
  };
}
