import { photos } from './001-photos';
import { tags } from './002-tags';
import { waitingLabels } from './003-waitingLabels';
import { uploads } from './004-uploads';
import { searches } from './005-searches';
import { preferences } from './006-preferences';
import { keywordScan } from './007-keywordScan';

/** A database's version is how many of these it has run. Never change one that is released. */
export const migrations = [
  photos,
  tags,
  waitingLabels,
  uploads,
  searches,
  preferences,
  keywordScan,
];
