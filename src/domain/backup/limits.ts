/** Room for the labels of more than a million photos. */
export const MAX_BACKUP_BYTES = 200_000_000;
