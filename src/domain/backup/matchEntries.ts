import { groupBy } from '../collections';
import { exactPrint, loosePrint, Pairing, type KnownPhoto } from '../photos/identity';
import type { BackupEntry } from './backupFile';

/** A photo that a file lists twice is still one photo. */
function withoutRepeats(entries: BackupEntry[]): BackupEntry[] {
  if (new Set(entries.map(({ assetId }) => assetId)).size === entries.length) return entries;
  const groups = groupBy(entries, (entry) => `${entry.assetId} ${exactPrint(entry)}`);
  return [...groups.values()].map((same) => ({
    ...same[0],
    name: same.find(({ name }) => name)?.name ?? null,
    tags: same.flatMap(({ tags }) => tags),
  }));
}

/** Finds each entry's photo, present or waiting, by the same rules as sync. */
export function matchEntries(entries: BackupEntry[], known: KnownPhoto[]) {
  const pairing = new Pairing(withoutRepeats(entries), known)
    .byIdAndFingerprint()
    .byOnlyOneWith(exactPrint)
    .byOnlyOneWith(loosePrint);
  return { matched: [...pairing.knownBySeen], unmatched: pairing.unpairedSeen() };
}
