import { buildPreview } from '../../../dev/host/bundler';

export default async function buildApp() {
  process.env.TZ = 'UTC';
  await buildPreview();
}
