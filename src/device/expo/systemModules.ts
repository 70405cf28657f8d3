import constants from 'expo-constants';
import * as crypto from 'expo-crypto';
import * as haptics from 'expo-haptics';
import * as keepAwake from 'expo-keep-awake';
import * as linking from 'expo-linking';
import * as localization from 'expo-localization';
import { Appearance, AppState, BackHandler } from 'react-native';
import type { SystemModules } from './system';

export const systemModules: SystemModules = {
  constants,
  crypto,
  haptics,
  keepAwake,
  linking,
  localization,
  appearance: Appearance,
  appState: AppState,
  backHandler: BackHandler,
};
