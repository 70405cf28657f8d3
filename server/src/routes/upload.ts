import { randomUUID } from 'node:crypto';
import { createWriteStream, openAsBlob } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MAX_UPLOAD_BYTES, uploadFields, type UploadFields } from '../../../src/api/contract';
import { jpegName, parseFolder, stemOfJpeg } from '../../../src/domain/sending/fileNames';
import { Failure } from '../failure';
import type { Providers } from '../providers';
import type { Checksum } from '../providers/storage';
import type { SessionFor } from '../sessions';
import type { Uploader } from '../uploader';

interface Options {
  providers: Providers;
  sessionFor: SessionFor;
  uploader: Uploader;
  spoolDir: string;
}

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Writes the form's file to disk, so that it can be sent twice and is never held in memory. */
async function spool(request: FastifyRequest, path: string, checksum: Checksum) {
  const fields: Record<string, unknown> = {};
  let size = 0;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.valueTruncated ? null : part.value;
        continue;
      }
      const measure = async function* (chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          checksum.update(chunk);
          size += chunk.length;
          yield chunk;
        }
      };
      await pipeline(part.file, measure, createWriteStream(path, { mode: 0o600 }));
    }
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (syscall === 'write' || syscall === 'open') throw error;
    throw new Failure(code === 'FST_REQ_FILE_TOO_LARGE' ? 'too_large' : 'bad_request');
  }
  if (size === 0) throw new Failure('bad_request');
  return uploadFields.parse(fields);
}

function destinationOf({ fileName, uploadFolder, takenAt = 0 }: UploadFields) {
  const isPlausible = takenAt > 0 && takenAt < Date.UTC(2100, 0);
  const date = new Date(isPlausible ? takenAt : Date.now());
  try {
    return {
      date,
      folder: parseFolder(uploadFolder),
      name: jpegName(stemOfJpeg(fileName), date.getTime()),
    };
  } catch {
    throw new Failure('bad_destination');
  }
}

export async function uploadRoutes(
  app: FastifyInstance,
  { providers, sessionFor, uploader, spoolDir }: Options,
) {
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, parts: 9, fieldSize: 4096 },
  });

  app.post('/cloud/:provider/upload', async (request) => {
    const session = sessionFor(providers.named(request.params), request.headers.authorization);
    if (!session) throw new Failure('reconnect');

    const path = join(spoolDir, randomUUID());
    try {
      const checksum = session.cloud.createChecksum();
      const fields = await spool(request, path, checksum);
      const file = await openAsBlob(path);
      if (!JPEG_START.equals(Buffer.from(await file.slice(0, 3).arrayBuffer())))
        throw new Failure('not_jpeg');

      const delivery = {
        ...destinationOf(fields),
        account: session.grant.accountHash,
        jobId: fields.jobId,
        file,
        checksum: checksum.digest('hex'),
      };
      return await uploader.upload(session, delivery);
    } finally {
      await rm(path, { force: true });
    }
  });
}
