import '@expo/metro-runtime';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as Camera from 'expo-camera';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Manipulator from 'expo-image-manipulator';
import * as Mail from 'expo-mail-composer';
import * as MediaLibrary from 'expo-media-library';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as Sqlite from 'expo-sqlite';
import * as WebBrowser from 'expo-web-browser';
import { createElement } from 'react';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Device } from './src/device/device';
import { nativeBackend } from './src/device/expo/backend';
import { expoCamera } from './src/device/expo/camera';
import { expoFiles } from './src/device/expo/files';
import { expoImages } from './src/device/expo/images';
import { netInfoNetwork } from './src/device/expo/network';
import { expoPhotoLibrary } from './src/device/expo/photoLibrary';
import { expoSecrets } from './src/device/expo/secrets';
import { expoSharing } from './src/device/expo/sharing';
import { expoSignIn } from './src/device/expo/signIn';
import { openExpoDatabase } from './src/device/expo/sqlite';
import { expoSystem } from './src/device/expo/system';
import { systemModules } from './src/device/expo/systemModules';
import { Root } from './src/Root';

// exifreader needs UTF-16 for the tags that Windows writes, and Expo's decoder has only UTF-8.
globalThis.TextDecoder = TextDecoder;

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const files = expoFiles(FileSystem, DocumentPicker);

const device: Device = {
  openDatabase: () => openExpoDatabase(Sqlite),
  photos: expoPhotoLibrary(MediaLibrary, Platform),
  files,
  images: expoImages(Manipulator, files),
  camera: expoCamera(Camera),
  sharing: expoSharing({ shareOne: Sharing, shareMany: Share, mail: Mail }, Platform),
  secrets: expoSecrets(SecureStore),
  network: netInfoNetwork(NetInfo),
  signIn: expoSignIn(WebBrowser),
  system: expoSystem(systemModules),
  backend: serverUrl ? nativeBackend(serverUrl) : null,
};

registerRootComponent(() => createElement(Root, { device }));
