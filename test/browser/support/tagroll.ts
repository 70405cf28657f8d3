import type { Locator, Page } from '@playwright/test';
import type { OutboxItem, SeedPhoto } from '../../../dev/protocol';
import type { Point } from '../../../src/domain/geometry';

interface PhoneState {
  photos: { id: string; filename: string; takenAt: number | null; url: string }[];
  outbox: OutboxItem[];
  cloud: Record<string, { path: string; url: string }[]>;
}

interface Pointer {
  down(at: Point): Promise<unknown>;
  move(to: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

export const bytesAt = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

export async function pointIn(target: Locator, across = 0.5, down = 0.5): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The element is not on screen');
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

/** The app on the stand-in phone, as a person and the world around them act on it. */
export class Tagroll {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  async control(method: string, path: string, body?: object) {
    const response = await fetch(`${this.url}/dev/${path}`, {
      method,
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  }

  state = (): Promise<PhoneState> => this.control('GET', 'state');
  setPhone = (settings: object) => this.control('PATCH', 'phone', settings);

  async install(photos?: SeedPhoto[], permission = 'granted') {
    await this.page.goto('about:blank');
    await this.control('POST', 'reset', { permission, photos });
    await this.page.goto(this.url);
    if (permission === 'granted') await this.count.waitFor({ timeout: 300_000 });
  }

  async restart() {
    await this.page.goto(this.url);
    await this.count.waitFor();
  }

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  byId = (id: string) => this.page.getByTestId(id).filter({ visible: true });
  cell = (assetId: string) => this.byId(`photo-${assetId}`);

  get cells() {
    return this.page.locator('[data-testid^="photo-"]:visible');
  }

  get count() {
    return this.byId('result-count');
  }

  get toast() {
    return this.byId('toast');
  }

  shownIds = () =>
    this.cells.evaluateAll((cells) => cells.map((cell) => cell.dataset.testid?.slice(6)));

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  search = (text: string) => this.byId('search-input').fill(text);
  sortBy = (order: string) => this.tap(/^Sort: /, order);

  async select(...assetIds: string[]) {
    await this.tap('Select');
    for (const id of assetIds) await this.cell(id).click();
  }

  async signIn(button: string) {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), this.tap(button)]);
    await popup.getByRole('button', { name: 'Allow' }).click();
  }

  /** A mouse, or real touch events. Each move is made in `steps` parts. */
  async pointer(kind: 'mouse' | 'touch', steps = 6): Promise<Pointer> {
    const { mouse } = this.page;
    if (kind === 'mouse') {
      return {
        down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
        move: ({ x, y }) => mouse.move(x, y, { steps }),
        up: () => mouse.up(),
      };
    }

    const session = await this.page.context().newCDPSession(this.page);
    let at = { x: 0, y: 0 };
    const touch = (type: 'touchStart' | 'touchMove', point: Point) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: [(at = point)] });
    return {
      down: (point) => touch('touchStart', point),
      async move(to) {
        for (let left = steps; left > 0; left--) {
          await touch('touchMove', {
            x: at.x + (to.x - at.x) / left,
            y: at.y + (to.y - at.y) / left,
          });
        }
      },
      up: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    };
  }

  async drag(kind: 'mouse' | 'touch', start: Point, ...path: Point[]) {
    const pointer = await this.pointer(kind);
    await pointer.down(start);
    for (const point of path) await pointer.move(point);
    await pointer.up();
  }

  async swipeToNext() {
    const pager = this.byId('pager');
    await this.drag('touch', await pointIn(pager, 0.9), await pointIn(pager, 0.1));
  }
}
