import type { ComponentType, Ref } from 'react';

export type CameraAccess = 'undetermined' | 'granted' | 'denied';

export interface Shutter {
  /** The URI of a temporary JPEG, which the caller removes. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  facing: 'front' | 'back';
  flash: 'off' | 'on' | 'auto';
  onReady(): void;
  onError(): void;
}

export interface Camera {
  getAccess(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
  /** The live preview. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
