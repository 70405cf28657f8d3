import { Image } from 'expo-image';
import { use } from 'react';
import { t } from '../../i18n';
import { SchemeContext } from '../../theme';

const sources = {
  light: require('../../../assets/wordmark.png'),
  dark: require('../../../assets/wordmark-dark.png'),
};
const ASPECT_RATIO = 3.6;

export function Wordmark({ height }: { height: number }) {
  return (
    <Image
      accessible
      alt={t('common.appName')}
      accessibilityLabel={t('common.appName')}
      source={sources[use(SchemeContext)]}
      style={{ height, width: height * ASPECT_RATIO }}
    />
  );
}
