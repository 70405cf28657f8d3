import { lowerOf } from '../domain/labels/text';
import type { Tag } from '../domain/photos/photo';
import type { Reader, Transaction } from './database';

export async function selectTag(sql: Reader, id: string): Promise<Tag | undefined> {
  const [tag] = await sql.all<Tag>('SELECT id, label FROM Tag WHERE id = ?', [id]);
  return tag;
}

/** The stored tag with this id, or else with this label, or else this one, newly stored. */
export async function ensureTag(tx: Transaction, { id, label }: Tag, now: number): Promise<Tag> {
  const [stored] = await tx.all<Tag>(
    `INSERT INTO Tag (id, label, labelLower, createdAt, usedAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET usedAt = excluded.usedAt
     ON CONFLICT (labelLower) DO UPDATE SET usedAt = excluded.usedAt
     RETURNING id, label`,
    [id, label, lowerOf(label), now, now],
  );
  return stored;
}

export const updateTagLabel = (tx: Transaction, { id, label }: Tag) =>
  tx.run('UPDATE Tag SET label = ?, labelLower = ? WHERE id = ?', [label, lowerOf(label), id]);

export async function deleteTagIfUnused(tx: Transaction, id: string): Promise<boolean> {
  const deleted = await tx.run(
    `DELETE FROM Tag WHERE id = ?
       AND NOT EXISTS (SELECT 1 FROM PhotoTag WHERE tagId = id)
       AND NOT EXISTS (SELECT 1 FROM WaitingTag WHERE tagId = id)`,
    [id],
  );
  return deleted > 0;
}

export const insertTagMerge = (tx: Transaction, from: Tag, into: Tag) =>
  tx.run('INSERT OR REPLACE INTO TagMerge (fromId, intoId) VALUES (?, ?)', [from.id, into.id]);

export async function selectTagMerges(sql: Reader): Promise<Map<string, string>> {
  const rows = await sql.all<{ fromId: string; intoId: string }>('SELECT * FROM TagMerge');
  return new Map(rows.map(({ fromId, intoId }) => [fromId, intoId]));
}
