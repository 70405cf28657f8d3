import { useSyncExternalStore } from 'react';
import { keysOf } from '../../src/domain/collections';
import type { PhoneLink } from './phoneLink';

const useSettings = (phone: PhoneLink) => useSyncExternalStore(phone.listen, phone.settings);

const PERMISSIONS = {
  permission: {
    title: 'Photos',
    choices: { granted: 'Full Access', limited: 'Limited Access', denied: 'None' },
  },
  camera: { title: 'Camera', choices: { granted: 'On', denied: 'Off' } },
};

const SWITCHES = {
  online: 'Online',
  wifi: 'Wi-Fi',
  mailAccount: 'Mail account',
  storageFull: 'Storage full',
};

export function PermissionControls({ phone }: { phone: PhoneLink }) {
  const settings = useSettings(phone);
  return keysOf(PERMISSIONS).map((name) => (
    <fieldset key={name}>
      <legend>{PERMISSIONS[name].title}</legend>
      {Object.entries(PERMISSIONS[name].choices).map(([value, label]) => (
        <button
          key={value}
          aria-pressed={settings[name] === value}
          onClick={() => phone.change({ [name]: value })}
        >
          {label}
        </button>
      ))}
    </fieldset>
  ));
}

export function SwitchControls({ phone }: { phone: PhoneLink }) {
  const settings = useSettings(phone);
  return (
    <fieldset>
      <legend>Phone</legend>
      {keysOf(SWITCHES).map((name) => (
        <button
          key={name}
          aria-pressed={settings[name]}
          onClick={() => phone.change({ [name]: !settings[name] })}
        >
          {SWITCHES[name]}
        </button>
      ))}
    </fieldset>
  );
}
