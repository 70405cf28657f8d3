import { buildApp } from './app';
import { readConfig } from './config';
import { DRIVE_HOSTS } from './providers/drive';
import { DROPBOX_HOSTS } from './providers/dropbox';

async function main() {
  const config = readConfig(process.env);
  const app = await buildApp(config, { hosts: { dropbox: DROPBOX_HOSTS, gdrive: DRIVE_HOSTS } });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
