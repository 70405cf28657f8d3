export type ProblemCode =
  | 'nameTooLong'
  | 'nameMissing'
  | 'tagEmpty'
  | 'tagTooLong'
  | 'tagHasComma'
  | 'tagLimit'
  | 'tagExists'
  | 'libraryChanged'
  | 'photoGone'
  | 'photoUnreadable'
  | 'storageFull'
  | 'renderFailed'
  | 'tooManyToSend'
  | 'tooLargeForEmail'
  | 'signInFailed'
  | 'scopeDenied'
  | 'serverUnreachable'
  | 'providerUnavailable'
  | 'folderInvalid'
  | 'folderTooLong'
  | 'backupForeign'
  | 'backupCutOff'
  | 'backupEncoding'
  | 'backupNotJson'
  | 'backupDamaged'
  | 'backupLabel'
  | 'backupNewer'
  | 'backupTooLarge';

/** A failure that the owner can understand. Its code picks the wording. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: Record<string, string | number> = {},
  ) {
    super(code);
  }
}
