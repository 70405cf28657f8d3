import type { Connection } from '../db/database';
import type { Camera } from './camera';
import type { Files } from './files';
import type { ImageProcessor } from './images';
import type { Network } from './network';
import type { PhotoLibrary } from './photoLibrary';
import type { Secrets } from './secrets';
import type { Sharing } from './sharing';
import type { SignIn } from './signIn';
import type { System } from './system';

export interface Backend {
  url: string;
  /** What this platform's `FormData` takes for a JPEG file. */
  filePart(uri: string): Promise<Blob>;
}

/** Everything the app needs from the phone. An entry point builds it and hands it in. */
export interface Device {
  openDatabase(): Promise<Connection>;
  photos: PhotoLibrary;
  files: Files;
  images: ImageProcessor;
  camera: Camera;
  sharing: Sharing;
  secrets: Secrets;
  network: Network;
  signIn: SignIn;
  system: System;
  /** Null in a build without a server. */
  backend: Backend | null;
}
