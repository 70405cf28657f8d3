import { fromHex } from '@exodus/bytes/hex.js';
import { load, type ExpandedTags } from 'exifreader';
import { unzlibSync } from 'fflate';
import { ascii, bareMarker, encodeSegment, isJpeg, joinBytes, Marker } from '../jpeg/segments';
import { xmlParser } from '../jpeg/xmp';

/** Gives fewer bytes than asked for at the end of the file. */
export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

const FIRST_READ = 128 * 1024;
const LONGEST_READ = 128 * 1024 * 1024;
const MAX_UNPACKED = 2 * 1024 * 1024;

async function parse(bytes: Uint8Array): Promise<ExpandedTags> {
  try {
    return await load(bytes, {
      async: true,
      expanded: true,
      includeOffsets: true,
      excludeTags: { icc: true, mpf: true, makerNotes: true, thumbnail: true, photoshop: true },
      domParser: xmlParser(),
      decompress: {
        maxDecompressedSize: MAX_UNPACKED,
        deflate: (packed) => unzlibSync(packed, { out: new Uint8Array(MAX_UNPACKED) }),
      },
    });
  } catch {
    // exifreader also throws for a sound file that simply has no metadata.
    return {};
  }
}

/** HEIC lists where its metadata is, often at the far end. The image in between stays unread. */
async function parseListedBlocks(read: ReadRange, head: Uint8Array, listed: ExpandedTags) {
  const { blocks = [], end = 0 } = listed.metadataRange ?? {};
  const missing = blocks.filter((block) => block.end > head.length);
  if (isJpeg(head) || missing.at(-1)?.end !== end || end > LONGEST_READ) return listed;

  const sparse = new Uint8Array(end);
  sparse.set(head);
  for (const block of missing)
    sparse.set(await read(block.start, block.end - block.start), block.start);
  return parse(sparse);
}

/** exiftool puts IPTC in a PNG as a Photoshop block in hex, which exifreader reads only in a JPEG. */
async function iptcInPng({ png }: ExpandedTags) {
  const profile = (png as Record<string, { description: string } | undefined> | undefined)?.[
    'Raw profile type iptc'
  ];
  const hex = profile?.description.replace(/\s/g, '').match(/3842494d(?:[\da-f]{2})+/i)?.[0];
  if (!hex) return undefined;
  const block = encodeSegment(Marker.app13, ascii('Photoshop 3.0\0'), fromHex(hex));
  return (await parse(joinBytes([bareMarker(Marker.start), block, bareMarker(Marker.end)]))).iptc;
}

/** Reads a file of any format from its start, and only as far as its metadata goes. */
export async function loadTags(read: ReadRange): Promise<ExpandedTags> {
  let head: Uint8Array = new Uint8Array();
  for (let wanted = FIRST_READ; ; wanted *= 4) {
    head = joinBytes([head, await read(head.length, wanted - head.length)]);
    const isWholeFile = head.length < wanted;
    let tags = await parse(head);
    if (!isWholeFile && !tags.metadataRange?.complete)
      tags = await parseListedBlocks(read, head, tags);
    if (isWholeFile || tags.metadataRange?.complete || wanted >= LONGEST_READ) {
      return { ...tags, iptc: tags.iptc ?? (await iptcInPng(tags)) };
    }
  }
}
