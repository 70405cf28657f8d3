import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { range } from '../../domain/collections';
import type { Section } from '../../domain/search/sections';
import { HEADING_HEIGHT } from '../../domain/selection/gridLayout';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { SelectionStore } from '../../store/selectionStore';
import { spacing } from '../../theme';
import { Tappable, Text } from '../ui';
import { CheckMark } from './CheckMark';
import { describeHeading } from './describe';

function holdsAll(selection: SelectionStore, { size, keyAt }: Section): boolean {
  if (selection.getState().count < size) return false;
  let offset = 0;
  while (offset < size && selection.has(keyAt(offset))) offset++;
  return offset === size;
}

export function SectionHeading({
  section,
  selection,
}: {
  section: Section;
  selection: SelectionStore;
}) {
  const heading = describeHeading(section.heading, useServices().dates);
  const isChecked = useStore(selection, ({ isActive }) =>
    isActive ? holdsAll(selection, section) : undefined,
  );

  const title = (
    <Text role="heading" variant="heading" oneLine style={styles.title}>
      {heading}
    </Text>
  );
  if (isChecked === undefined) return <View style={styles.heading}>{title}</View>;

  function toggle() {
    const keys = range(0, section.size).map(section.keyAt);
    selection.change(isChecked ? [] : keys, isChecked ? keys : []);
  }

  return (
    <Tappable
      role="checkbox"
      aria-label={t('selection.group', { heading })}
      aria-checked={isChecked}
      onPress={toggle}
      style={styles.heading}
    >
      <CheckMark isChecked={isChecked} ring={isChecked ? 'accent' : 'quiet'} />
      {title}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: {
    height: HEADING_HEIGHT,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
