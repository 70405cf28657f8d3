/** Labels sit with their photo, in one of two pairs of tables joined by `link`. */
export const PRESENT = { photos: 'PhotoMeta', tags: 'PhotoTag', link: 'assetId' } as const;
export const WAITING = { photos: 'WaitingPhoto', tags: 'WaitingTag', link: 'photoKey' } as const;

export const SHELVES = [PRESENT, WAITING];
export type Shelf = (typeof SHELVES)[number];

/** A condition on the shelf's row named `photo`. */
export const hasLabels = ({ tags, link }: Shelf) =>
  `(photo.name IS NOT NULL OR EXISTS (SELECT 1 FROM ${tags} WHERE ${link} = photo.${link}))`;

const TWIN_MARK = `ifnull(creationTime, 0), ifnull(filename, '')`;

/** Even an unlabelled twin is worth remembering: it makes a doubtful match ambiguous. */
export const HAS_TWIN = `(${TWIN_MARK}) IN (
  SELECT * FROM (${SHELVES.map(({ photos }) => `SELECT ${TWIN_MARK} FROM ${photos}`).join(' UNION ALL ')})
  GROUP BY 1, 2 HAVING count(*) > 1)`;
