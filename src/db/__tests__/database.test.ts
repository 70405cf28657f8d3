import { assetOf, memoryPhone } from '../../../test/support/memoryPhone';
import { nodeConnection } from '../../../test/support/nodeConnection';
import { openApp } from '../../../test/support/openApp';
import { migrations } from '../migrations';
import { NewerDatabaseError, openDatabase } from '../openDatabase';

async function labelledDatabase() {
  const phone = memoryPhone([assetOf('a'), assetOf('b')]);
  const app = await openApp(phone);
  await app.label('a', 'Name', ...'12345');
  await app.label('b', null, 'Sixth');
  return phone.sqlite;
}

test.each([
  [`UPDATE PhotoMeta SET name = '${'x'.repeat(61)}', nameLower = 'x'`, 'CHECK'],
  [`UPDATE PhotoMeta SET name = '', nameLower = ''`, 'CHECK'],
  [`UPDATE Tag SET label = 'a,b'`, 'CHECK'],
  [`UPDATE Tag SET label = '${'x'.repeat(31)}'`, 'CHECK'],
  [`UPDATE Tag SET labelLower = 'same'`, 'UNIQUE'],
  [
    `INSERT INTO PhotoTag (assetId, tagId) SELECT 'a', id FROM Tag WHERE label = 'Sixth'`,
    'at most 5',
  ],
  [`INSERT INTO PhotoTag (assetId, tagId) VALUES ('b', 'no such tag')`, 'FOREIGN KEY'],
])('the schema refuses %s', async (statement, reason) => {
  const sqlite = await labelledDatabase();
  expect(() => sqlite.exec(statement)).toThrow(reason);
});

test('a database from a newer release, or one that fails to migrate, is left untouched', async () => {
  const sqlite = await labelledDatabase();
  const before = sqlite.serialize();
  const open = (steps) => openDatabase(nodeConnection(sqlite), steps);

  await expect(open(migrations.slice(0, -1))).rejects.toThrow(NewerDatabaseError);
  await expect(open([...migrations, 'DELETE FROM Tag', 'NOT SQL'])).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });
  expect(sqlite.serialize().equals(before)).toBe(true);

  await open([...migrations, 'ALTER TABLE Tag ADD COLUMN extra TEXT']);
  expect(sqlite.prepare('SELECT label, extra FROM Tag').all()).toHaveLength(6);
});
