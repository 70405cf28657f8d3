/** Labels sit with their photo, in one of two pairs of tables joined by `link`. */
export const PRESENT = { photos: 'PhotoMeta', tags: 'PhotoTag', link: 'assetId' } as const;
export const WAITING = { photos: 'WaitingPhoto', tags: 'WaitingTag', link: 'photoKey' } as const;

export const SHELVES = [PRESENT, WAITING];
export type Shelf = (typeof SHELVES)[number];

/** A condition on the shelf's row named `photo`. */
export const hasLabels = ({ tags, link }: Shelf) =>
  `(photo.name IS NOT NULL OR EXISTS (SELECT 1 FROM ${tags} WHERE ${link} = photo.${link}))`;

/** Twins share this. An unlabelled twin is evidence: it makes a doubtful match ambiguous. */
export const TWIN_MARK = `(ifnull(photo.filename, '') || '/' || ifnull(photo.creationTime, ''))`;

export const LABELLED_TWIN_MARKS = SHELVES.map(
  (shelf) => `SELECT ${TWIN_MARK} FROM ${shelf.photos} photo WHERE ${hasLabels(shelf)}`,
).join(' UNION ALL ');
