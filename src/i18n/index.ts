import { I18n } from 'i18n-js';
import { MAX_BACKUP_BYTES } from '../domain/backup/limits';
import { MAX_NAME_LENGTH, MAX_TAG_LENGTH, MAX_TAGS_PER_PHOTO } from '../domain/labels/limits';
import { Problem } from '../domain/problem';
import { MAX_FOLDER_LENGTH } from '../domain/sending/fileNames';
import { MAX_PHOTOS_PER_SEND } from '../domain/sending/limits';
import { en } from './locales/en';

type Leaves<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${Leaves<Tree[Key]>}`;
}[keyof Tree & string];

type TextKey = Leaves<typeof en>;

const limits = {
  maxName: MAX_NAME_LENGTH,
  maxTag: MAX_TAG_LENGTH,
  maxTags: MAX_TAGS_PER_PHOTO,
  maxFolder: MAX_FOLDER_LENGTH,
  maxSend: MAX_PHOTOS_PER_SEND,
  maxBackup: MAX_BACKUP_BYTES / 1_000_000,
};

const numbers = new Intl.NumberFormat('en');
export const formatCount = (count: number) => numbers.format(count);

const i18n = new I18n({ en }, { locale: 'en' });

// One pass, so that a name which looks like a placeholder stays as it was typed.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => {
    const value: unknown = values[name];
    return typeof value === 'number' ? formatCount(value) : String(value);
  });

/** `count` picks the plural form. The app's limits can be named in any text. */
export const t = (key: TextKey, values?: Record<string, string | number>): string =>
  i18n.t(key, { ...limits, ...values });

export const messageOf = (error: unknown) =>
  error instanceof Problem ? t(`problems.${error.code}`, error.details) : t('problems.unexpected');
