import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { FastifyReply } from 'fastify';
import { jsonFile } from '../host/jsonFile';
import type { CloudFault } from '../protocol';

export interface CloudEntry {
  id: string;
  path: string;
  /** Folders have none. */
  checksum?: string;
  size?: number;
  parent?: string;
  trashed?: boolean;
  /** Drive hides from the app what the owner made. */
  madeByOwner?: boolean;
  appProperties?: Record<string, string>;
}

interface CloudState {
  entries: CloudEntry[];
  /** Each refresh token's login and scopes. */
  grants: Record<string, { email: string; scope: string }>;
  fault: CloudFault | null;
}

const emptyState = (): CloudState => ({
  entries: [{ id: 'owners-photos', path: '/Photos', parent: 'root', madeByOwner: true }],
  grants: {},
  fault: null,
});

/** What one stand-in cloud holds, and the fault that it is set to show. */
export function openCloudAccount(dir: string, redirectUri: string, now: () => number) {
  const state = jsonFile(join(dir, 'state.json'), emptyState());
  const accessTokens = new Map<string, { refreshToken: string; expiresAt: number }>();

  /** True once, for the faults that strike only the next request. */
  function strikes(fault: CloudFault): boolean {
    if (state.value.fault !== fault) return false;
    state.value.fault = null;
    return true;
  }

  function isTrashed(entry: CloudEntry): boolean {
    const parent = entry.parent && state.value.entries.find(({ id }) => id === entry.parent);
    return Boolean(entry.trashed || (parent && isTrashed(parent)));
  }

  return {
    state,
    accessTokens,
    redirectUri,
    now,
    strikes,
    isTrashed,
    visibleFiles: () => state.value.entries.filter((entry) => entry.checksum && !isTrashed(entry)),
    contentsOf: (id: string) => readFileSync(join(dir, 'contents', basename(id))),

    add(fields: Omit<CloudEntry, 'id'>, contents?: Buffer): CloudEntry {
      const entry = { ...fields, id: randomUUID(), size: contents?.length };
      mkdirSync(join(dir, 'contents'), { recursive: true });
      if (contents) writeFileSync(join(dir, 'contents', entry.id), contents);
      state.value.entries.push(entry);
      state.save();
      return entry;
    },

    /** The bytes as they arrive. */
    receive: (bytes: Buffer) =>
      strikes('corrupt') ? Buffer.concat([bytes.subarray(1), Buffer.of(0)]) : bytes,

    confirmUpload: (reply: FastifyReply, body: object) =>
      strikes('drop-reply') ? void reply.hijack().raw.destroy() : reply.send(body),

    setFault(fault: CloudFault | null) {
      if (fault === 'revoke') state.value.grants = {};
      else if (fault === 'expire') accessTokens.forEach((token) => (token.expiresAt = 0));
      else state.value.fault = fault;
      state.save();
    },

    reset() {
      rmSync(dir, { recursive: true, force: true });
      state.value = emptyState();
    },
  };
}

export type CloudAccount = ReturnType<typeof openCloudAccount>;
