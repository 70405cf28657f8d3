import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import type { Asset } from '../../src/domain/photos/photo';
import { PROVIDERS } from '../../src/domain/uploads/providers';
import { useLoaded } from '../../src/hooks/useLoaded';
import { CLOUD_FAULTS, type OutboxItem } from '../protocol';
import { call, type PhoneLink } from './phoneLink';
import { PermissionControls, SwitchControls } from './SettingControls';

const loadOutbox = () => call<OutboxItem[]>('GET', '/dev/outbox');

async function deleteNewestPhoto() {
  const [newest] = await call<Asset[]>('GET', '/dev/assets?asSystem=true&limit=1');
  if (newest) await call('DELETE', `/dev/photos/${encodeURIComponent(newest.assetId)}`);
}

function Panel({ phone }: { phone: PhoneLink }) {
  const { value: outbox = [] } = useLoaded(
    loadOutbox,
    useSyncExternalStore(phone.listen, phone.status),
  );
  return (
    <>
      <h1>Stand-in phone</h1>
      <SwitchControls phone={phone} />
      <PermissionControls phone={phone} />
      <fieldset>
        <legend>Outside the app</legend>
        <button onClick={deleteNewestPhoto}>Remove newest photo</button>
        <button onClick={() => call('POST', '/dev/renumber')}>Shuffle ids</button>
        <button onClick={() => call('POST', '/dev/reset').then(() => location.assign('/'))}>
          Reinstall
        </button>
      </fieldset>
      {PROVIDERS.map((provider) => (
        <fieldset key={provider}>
          <legend>Faults of {provider}</legend>
          {[...CLOUD_FAULTS, null].map((fault) => (
            <button key={fault} onClick={() => call('POST', `/dev/cloud/${provider}`, { fault })}>
              {fault ?? 'mend'}
            </button>
          ))}
        </fieldset>
      ))}
      <h2>Outbox</h2>
      {outbox.length === 0 && <p>What the app sends appears here.</p>}
      {outbox.flatMap(({ kind, files }) =>
        files.map(({ name, url }) => (
          <p key={url}>
            {kind}:{' '}
            <a href={url} download={name}>
              {name}
            </a>
          </p>
        )),
      )}
    </>
  );
}

/** At phone width the page holds nothing but the app. */
export function showPanel(phone: PhoneLink) {
  const root = createRoot(document.body.appendChild(document.createElement('aside')));
  const wide = matchMedia('(min-width: 1100px)');
  const render = () => root.render(wide.matches && <Panel phone={phone} />);
  wide.addEventListener('change', render);
  render();
}
