import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { Asset } from '../../src/domain/photos/photo';
import { call, type PhoneLink } from './phoneLink';
import { photoUrl } from './photoUrl';
import { PermissionControls } from './SettingControls';

const MOST_IN_PICKER = 600;

/** A prompt of the system's, over the app. Resolves to the value of the button that was pressed. */
function prompt<const Value>(
  title: string,
  buttons: Record<string, Value>,
  content?: ReactNode,
): Promise<Value> {
  const app = document.getElementById('root');
  const layer = Object.assign(document.createElement('div'), { className: 'system-layer' });
  const root = createRoot(layer);
  app?.setAttribute('aria-hidden', 'true');
  app?.after(layer);

  return new Promise((resolve) => {
    function answer(value: Value) {
      root.unmount();
      layer.remove();
      app?.removeAttribute('aria-hidden');
      resolve(value);
    }

    root.render(
      <div role="dialog" aria-modal aria-label={title} className="system-prompt">
        <h2>{title}</h2>
        {content && <div className="system-content">{content}</div>}
        {Object.entries(buttons).map(([label, value]) => (
          <button key={label} onClick={() => answer(value)}>
            {label}
          </button>
        ))}
      </div>,
    );
  });
}

export const askForAccess = () =>
  prompt('“Tagroll” would like to access your photos', {
    'Allow Full Access': 'granted',
    'Limit Access': 'limited',
    "Don't Allow": 'denied',
  });

export const askToDelete = (count: number) =>
  prompt(`Allow “Tagroll” to delete ${count === 1 ? 'this photo' : `${count} photos`}?`, {
    Delete: true,
    "Don't Allow": false,
  });

const SEND_TITLES = { share: 'Share sheet', email: 'New email', files: 'Save to Files' };

export const askToSend = (kind: keyof typeof SEND_TITLES, uris: string[]) =>
  prompt(
    SEND_TITLES[kind],
    { Send: true, Cancel: false },
    uris.map((uri) => <p key={uri}>{decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1))}</p>),
  );

export async function pickPhotos(phone: PhoneLink): Promise<string[]> {
  const assets = await call<Asset[]>('GET', `/dev/assets?asSystem=true&limit=${MOST_IN_PICKER}`);
  const picked = new Set(phone.settings().limitedTo);
  await prompt(
    'Select photos for “Tagroll”',
    { Done: true },
    <div className="picker">
      {assets.map(({ assetId, filename }) => (
        <label key={assetId}>
          <img
            loading="lazy"
            alt={filename ?? ''}
            src={`${photoUrl(assetId, 'thumbnail')}?${phone.status().numbering}`}
          />
          <input
            type="checkbox"
            defaultChecked={picked.has(assetId)}
            onChange={({ target }) =>
              target.checked ? picked.add(assetId) : picked.delete(assetId)
            }
          />
        </label>
      ))}
    </div>,
  );
  return [...picked];
}

export const showSystemSettings = (phone: PhoneLink) =>
  prompt(
    'Settings for “Tagroll”',
    { 'Back to Tagroll': undefined },
    <PermissionControls phone={phone} />,
  );
