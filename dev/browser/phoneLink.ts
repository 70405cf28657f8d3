import type { PhoneEvent, PhoneSettings, PhoneStatus } from '../protocol';

export async function fetchOk(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${response.status} from ${url}`);
  return response;
}

export async function call<Reply>(method: string, url: string, body?: unknown): Promise<Reply> {
  const content =
    body === undefined
      ? {}
      : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
  return (await fetchOk(url, { method, ...content })).json();
}

type Listener = (event: PhoneEvent, before: PhoneSettings) => void;

/** The page's line to the stand-in phone, which lives in the dev server. */
export async function connectToPhone() {
  const listeners = new Set<Listener>();
  const source = new EventSource('/dev/events');
  const eventOf = ({ data }: MessageEvent<string>) => JSON.parse(data) as PhoneEvent;
  let { status } = eventOf(await new Promise((resolve) => (source.onmessage = resolve)));

  function hear(event: PhoneEvent) {
    // After a reset, this page is an app that has been uninstalled.
    if (event.status.installId !== status.installId) return;
    const before = status.settings;
    status = event.status;
    listeners.forEach((listener) => listener(event, before));
  }
  source.onmessage = (message) => hear(eventOf(message));

  function listen(listener: Listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    listen,
    status: () => status,
    settings: () => status.settings,

    change: async (settings: Partial<PhoneSettings>) =>
      hear({ kind: 'settings', status: await call<PhoneStatus>('PATCH', '/dev/phone', settings) }),

    onSettingsChange: (names: (keyof PhoneSettings)[], listener: () => void) =>
      listen(
        (_, before) =>
          names.some((name) => String(before[name]) !== String(status.settings[name])) &&
          listener(),
      ),
  };
}

export type PhoneLink = Awaited<ReturnType<typeof connectToPhone>>;
