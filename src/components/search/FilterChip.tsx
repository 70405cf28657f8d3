import type { Filter } from '../../domain/search/query';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { DateFormats } from '../../i18n/dateFormats';
import { TagChip } from '../labels/TagChip';
import { Chip, type IconName } from '../ui';

function lookOf(filter: Filter, dates: DateFormats): { label: string; icon: IconName } {
  switch (filter.kind) {
    case 'tag':
      return filter.without
        ? {
            label: t('search.withoutTag', { label: filter.tag.label }),
            icon: 'remove-circle-outline',
          }
        : { label: filter.tag.label, icon: 'pricetag-outline' };
    case 'lack':
      return { label: t(`search.lacks.${filter.lack}`), icon: 'funnel-outline' };
    case 'period':
      return { label: t(`search.periods.${filter.period}`), icon: 'calendar-outline' };
    case 'yearly':
      return { label: dates.yearly(filter), icon: 'calendar-outline' };
    case 'days':
      return { label: dates.range(filter), icon: 'calendar-outline' };
  }
}

interface Props {
  filter: Filter;
  count?: number;
  /** A filter in force, which a tap removes. */
  isApplied?: boolean;
  onPress(): void;
}

export function FilterChip({ filter, count, isApplied, onPress }: Props) {
  const look = lookOf(filter, useServices().dates);
  const Shape = filter.kind === 'tag' && !filter.without ? TagChip : Chip;
  return (
    <Shape
      {...look}
      count={count}
      endIcon={isApplied ? 'close' : undefined}
      aria-label={isApplied ? t('search.removeFilter', { label: look.label }) : undefined}
      onPress={onPress}
    />
  );
}
