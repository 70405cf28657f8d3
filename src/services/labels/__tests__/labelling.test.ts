import fc from 'fast-check';
import { found, matcherOver } from '../../../../test/support/catalogOf';
import { assetOf, memoryPhone } from '../../../../test/support/memoryPhone';
import { openApp } from '../../../../test/support/openApp';
import { range } from '../../../domain/collections';
import { SORT_ORDERS, taggedWith } from '../../../domain/search/query';
import { withCurrentTags } from '../../../domain/search/savedSearch';

const IDS = range(0, 6).map((i) => `p${i}`);
let phone, app;

async function start() {
  phone = memoryPhone(IDS.map((id) => assetOf(id)));
  app = await openApp(phone);
}
beforeEach(start);

test('a photo that would pass five tags is skipped whole, and a tag is reused in any case', async () => {
  await app.label('p0', null, ...'1234');
  await app.label('p1', null, 'Beach', 'Trip');
  const outcome = await app.labelling.changeTags(app.keys('p0', 'p1', 'p2'), {
    add: ['beach', ' TRIP '],
  });

  expect(outcome).toMatchObject({
    tagged: app.keys('p2'),
    skipped: app.keys('p0'),
    alreadyTagged: 1,
  });
  expect(app.shown()).toEqual({
    p0: [null, ...'1234'],
    p1: [null, 'Beach', 'Trip'],
    p2: [null, 'Beach', 'Trip'],
  });
});

test('accents keep tags apart, and people’s text stays text', async () => {
  await app.label('p0', `'); DROP TABLE Tag; --`, 'año', 'ano', '["1"]', '007');
  expect((await openApp(phone)).shown()).toEqual({
    p0: [`'); DROP TABLE Tag; --`, '["1"]', '007', 'ano', 'año'],
  });
});

test('names are numbered in date order, and must fit with their number', async () => {
  await app.labelling.name(app.keys('p2', 'p0'), 'Oak St', { numbered: true });
  await expect(
    app.labelling.name(app.keys('p0'), 'x'.repeat(58), { numbered: true }),
  ).rejects.toThrow('nameTooLong');
  expect(app.shown()).toEqual({ p0: ['Oak St 01'], p2: ['Oak St 02'] });
});

test('an undo spares what was done after its action, and reaches photos that have gone missing', async () => {
  await app.label('p0', 'Old', 'Trip');
  const undoNames = await app.labelling.name(app.keys('p0', 'p1'), 'Bulk');
  const { undo: undoTags } = await app.labelling.changeTags(app.keys('p0', 'p1'), {
    add: ['Trip', 'New'],
  });
  await app.label('p1', 'Later', 'Extra');
  phone.hidden.add(phone.assets[0]);
  await app.sync.run();

  await undoNames();
  await undoTags();
  phone.hidden.clear();
  await app.sync.run();
  expect(app.shown()).toEqual({ p0: ['Old', 'Trip'], p1: ['Later', 'Extra'] });
});

test('a failure at any write of a bulk action leaves nothing changed', async () => {
  await app.label('p0', 'Name', 'Old');
  const before = [app.shown(), await app.storedLabels()];
  let failures = 0;
  for (let hasFailed = true; hasFailed; failures++) {
    expect([app.shown(), await app.storedLabels()]).toEqual(before);
    let writesLeft = failures;
    phone.beforeWrite = () => {
      if (writesLeft-- === 0) throw new Error('The disk is full');
    };
    hasFailed = await app.labelling
      .changeTags(app.keys(...IDS), { add: ['A', 'B'], remove: [app.tag('Old')] })
      .then(
        () => false,
        () => true,
      );
  }
  expect(failures).toBeGreaterThan(6);
  expect(app.shown().p0).toEqual(['Name', 'A', 'B']);
});

test('a saved search follows its tag through a rename, a merge and its undo', async () => {
  await app.label('p0', null, 'Bills');
  await app.label('p1', null, 'Money');
  await app.searches.save('Mine', taggedWith(app.tag('Bills')));
  const album = () => {
    const { saved, merges } = app.searches.store.getState();
    return found(matcherOver(app.catalog()), {
      filters: withCurrentTags(saved[0].filters, app.catalog().tags, merges),
    });
  };

  await app.labelling.renameTag(app.tag('Bills'), 'Receipts');
  app = await openApp(phone);
  expect(album()).toEqual(['p0']);
  const undo = await app.labelling.mergeTags(app.tag('Receipts'), app.tag('Money'));
  expect(album()).toEqual(['p1', 'p0']);
  await undo();
  expect(album()).toEqual(['p0']);
});

describe('against a plain model', () => {
  const label = fc.constantFrom('a', 'A', 'b', 'B', 'c', 'd', 'e', 'f g', 'h');
  const ids = fc.subarray(IDS, { minLength: 1 });
  const same = (a) => (b) => a.toLowerCase() === b.toLowerCase();
  const spelled = (model, text) =>
    Object.values(model)
      .flatMap(({ tags }) => tags)
      .find(same(text));

  /** Each changes the model in place, does the same in the app, and resolves to its undo. */
  const actions = fc.oneof(
    fc
      .tuple(ids, fc.constantFrom('', 'a b', 'Plate 2', 'Plate 10'))
      .map(([chosen, name]) => (model) => {
        for (const id of chosen) model[id].name = name || null;
        return app.labelling.name(app.keys(...chosen), name);
      }),
    ...Array(2).fill(
      fc
        .tuple(
          ids,
          fc.uniqueArray(label, { maxLength: 4, selector: (text) => text.toLowerCase() }),
          fc.nat(1),
        )
        .map(([chosen, labels, removals]) => async (model) => {
          const remove = labels.slice(0, removals).flatMap((text) => spelled(model, text) ?? []);
          const add = labels.slice(removals).map((text) => spelled(model, text) ?? text);
          for (const id of chosen) {
            const kept = model[id].tags.filter((tag) => !remove.includes(tag));
            const all = [...new Set([...kept, ...add])];
            model[id].tags = all.length > 5 ? kept : all;
          }
          return (
            await app.labelling.changeTags(app.keys(...chosen), {
              add: labels.slice(removals),
              remove: remove.map(app.tag),
            })
          ).undo;
        }),
    ),
    fc.tuple(label, fc.option(label)).map(([source, target]) => (model) => {
      const from = spelled(model, source);
      if (!from) return async () => {};
      const holder = target && !same(from)(target) && spelled(model, target);
      for (const photo of Object.values(model)) {
        photo.tags = [
          ...new Set(photo.tags.flatMap((tag) => (tag === from ? holder || target || [] : tag))),
        ];
      }
      if (holder) return app.labelling.mergeTags(app.tag(from), app.tag(holder));
      return target
        ? app.labelling.renameTag(app.tag(from), target)
        : app.labelling.deleteTag(app.tag(from));
    }),
    fc.constant('undo'),
  );

  const searches = (catalog, matcher = matcherOver(catalog)) =>
    SORT_ORDERS.flatMap((sort) => ['', 'a', 'g', 'pl'].map((text) => found(matcher, text, sort)));

  test('the database, the index and the model agree after random actions and undos', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(actions, { minLength: 10, maxLength: 25 }), async (steps) => {
        await start();
        let model = Object.fromEntries(IDS.map((id) => [id, { name: null, tags: [] }]));
        const done = [];
        for (const step of steps) {
          if (step !== 'undo')
            done.push({ before: JSON.stringify(model), undo: await step(model) });
          else if (done.length > 0) {
            model = JSON.parse(done.at(-1).before);
            await done.pop().undo();
          }

          const stored = await app.storedLabels();
          for (const { key, assetId, name, tags } of app.photos()) {
            const expected = [model[assetId].name, new Set(model[assetId].tags)];
            expect([name, new Set(tags.map((tag) => tag.label))]).toEqual(expected);
            expect([stored.get(key)?.name ?? null, new Set(stored.get(key)?.tags)]).toEqual(
              expected,
            );
          }
          const labels = app
            .catalog()
            .tags.albums()
            .map(({ tag }) => tag.label);
          expect(new Set(labels)).toEqual(
            new Set(Object.values(model).flatMap(({ tags }) => tags)),
          );
          const relaunched = await openApp(phone);
          relaunched.kill();
          expect(searches(app.catalog())).toEqual(searches(relaunched.catalog()));
        }
      }),
      { numRuns: 40 },
    );
  });
});
