import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Naming anything leaves all else out, the secure store's handles included. Cloud backup stops at
// 25 MB, so it takes only the compact copy of the labels.
const LABELS = '<include domain="file" path="backup/"/>';
const DATABASE = '<include domain="file" path="SQLite/"/>';

const RULES = {
  backup_rules: `<full-backup-content>${LABELS}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${LABELS}</cloud-backup>
  <device-transfer>${LABELS}${DATABASE}</device-transfer>
</data-extraction-rules>`,
};

const withLabelBackupRules: ConfigPlugin = (config) => {
  const withManifest = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

  return withDangerousMod(withManifest, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) {
        await writeFile(
          join(folder, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return mod;
    },
  ]);
};

export default withLabelBackupRules;
