import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../src/Root';
import { standInDevice } from './browser/device';
import { installIfNeeded } from './browser/install';
import { showPanel } from './browser/Panel';
import { connectToPhone } from './browser/phoneLink';
import { keepTouchesFromScrolling } from './browser/touch';

/** The database can be open in only one tab. A reloading page lets go of it within moments. */
const becomeTheOnlyTab = () =>
  new Promise<boolean>((resolve) => {
    const hold = () => new Promise(() => resolve(true));
    navigator.locks
      .request('tagroll', { signal: AbortSignal.timeout(1500) }, hold)
      .catch(() => resolve(false));
  });

async function start() {
  if (!(await becomeTheOnlyTab())) {
    document.body.innerHTML = '<p class="other-tab">Tagroll is open in another tab.</p>';
    return;
  }
  const phone = await connectToPhone();
  const device = await standInDevice(phone);
  await installIfNeeded(phone, device);
  keepTouchesFromScrolling();
  showPanel(phone);
  registerRootComponent(() => <Root device={device} />);
}

void start();
