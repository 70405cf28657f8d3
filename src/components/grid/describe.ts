import type { Photo } from '../../domain/photos/photo';
import type { Heading } from '../../domain/search/sections';
import { t } from '../../i18n';
import type { DateFormats } from '../../i18n/dateFormats';

export const describePhoto = ({ name, tags, day }: Photo, dates: DateFormats) =>
  [name ?? t('library.unnamedPhoto'), ...tags.map(({ label }) => label), dates.day(day)].join(', ');

export function describeHeading(heading: Heading, dates: DateFormats): string {
  if (heading.kind === 'month') return dates.month(heading.firstDay);
  return heading.kind === 'tag' ? heading.tag.label : t(`library.headings.${heading.kind}`);
}
