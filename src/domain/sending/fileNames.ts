import { fileStampOf } from '../dates/stamp';
import { lengthOf, lowerOf, tidyText } from '../labels/text';
import { Problem } from '../problem';

export const MAX_FOLDER_LENGTH = 180;

const RESERVED_ON_WINDOWS = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** A name that every file system and cloud takes; empty when nothing of it can stay. */
export function safeName(text: string): string {
  const name = tidyText(text.replace(/[*?<>\u202a-\u202e\u2066-\u2069]/g, ''))
    .replace(/^[\s./\\:|~]+|[\s./\\:|]+$/g, '')
    .replace(/( ?:)+ /g, ' - ')
    .replace(/[/\\:|]/g, '-')
    .replaceAll('"', "'");
  return RESERVED_ON_WINDOWS.test(name) ? `${name}_` : name;
}

export const jpegName = (name: string | null, takenAt: number) =>
  `${safeName(name ?? '') || fileStampOf(takenAt)}.jpg`;

export const stemOfJpeg = (fileName: string) => fileName.replace(/\.jpg$/i, '');

/** "Beach (1).jpg" */
export const withSuffix = (fileName: string, suffix: number | string) =>
  `${stemOfJpeg(fileName)} (${suffix}).jpg`;

/** Makes each name differ from those it was given before, whatever their case. */
export function createUniqueNamer(): (fileName: string) => string {
  const lastSuffix = new Map<string, number>();
  return (fileName) => {
    let unique = fileName;
    let suffix = lastSuffix.get(lowerOf(fileName)) ?? 0;
    while (lastSuffix.has(lowerOf(unique))) unique = withSuffix(fileName, ++suffix);
    lastSuffix.set(lowerOf(unique), 0).set(lowerOf(fileName), suffix);
    return unique;
  };
}

/** Turns "Photos\2024/" into "/Photos/2024". */
export function parseFolder(text: string): string {
  if (lengthOf(text.trim()) > MAX_FOLDER_LENGTH) throw new Problem('folderTooLong');
  const segments = text.split(/[/\\]/).map(tidyText).filter(Boolean);
  if (segments.some((segment) => safeName(segment) !== segment)) throw new Problem('folderInvalid');
  const folder = `/${segments.join('/')}`;
  if (lengthOf(folder) > MAX_FOLDER_LENGTH) throw new Problem('folderTooLong');
  return folder;
}
