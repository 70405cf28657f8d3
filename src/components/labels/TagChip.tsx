import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme';
import { Chip, Pill, type ChipProps } from '../ui';

/** A stored tag shows in its stored spelling, and in a colour that follows its id through renames. */
function useTagLook(label: string) {
  const { tags } = useColors();
  const tag = useServices().library.view().catalog.tags.labelled(label)?.tag;
  const hash = Array.from(tag?.id ?? '').reduce((sum, sign) => sum + sign.charCodeAt(0), 0);
  return { label: tag?.label ?? label, tint: tag && tags[hash % tags.length] };
}

export function TagChip(props: ChipProps) {
  return <Chip {...props} {...useTagLook(props.label)} />;
}

export function TagPill({ label }: { label: string }) {
  return <Pill {...useTagLook(label)} />;
}
