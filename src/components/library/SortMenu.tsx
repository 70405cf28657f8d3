import { router } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { SortOrder } from '../../domain/search/query';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { radius, shadow, size, spacing, useColors } from '../../theme';
import { Backdrop, Icon, Tappable, Text, usePresent, type Close } from '../ui';

interface Props {
  sort: SortOrder;
  orders: readonly SortOrder[];
}

function DropDown({ sort, orders, top, close }: Props & { top: number; close: Close<SortOrder> }) {
  const { card } = useColors();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('library.sortBy')}
      onAccessibilityEscape={() => close()}
      style={styles.layer}
    >
      <Backdrop onClose={close} />
      <View style={[styles.above, { height: top }]} />
      <View style={[styles.menu, { backgroundColor: card }]}>
        {orders.map((order) => (
          <Tappable
            key={order}
            accessibilityState={{ selected: order === sort }}
            onPress={() => close(order)}
            style={styles.option}
          >
            <Text variant={order === sort ? 'strong' : 'body'}>{t(`library.sort.${order}`)}</Text>
            {order === sort && <Icon name="checkmark" color="accent" />}
          </Tappable>
        ))}
      </View>
    </View>
  );
}

export function SortMenu(props: Props) {
  const { preferences } = useServices();
  const { attempt } = useFeedback();
  const present = usePresent();
  const anchor = useRef<View>(null);
  const frame = useSafeAreaFrame();
  const order = t(`library.sort.${props.sort}`);

  async function openAt(top: number) {
    const sortOrder = await present<SortOrder>((close) => (
      <DropDown {...props} top={top} close={close} />
    ));
    if (sortOrder === 'tag') router.navigate('/tags');
    if (sortOrder) await attempt(() => preferences.save({ sortOrder }));
  }

  return (
    <View ref={anchor} collapsable={false}>
      <Tappable
        aria-label={t('library.sortedBy', { order })}
        onPress={() => anchor.current?.measureInWindow((_, y) => openAt(y - frame.y + size.touch))}
        style={styles.button}
      >
        <Text variant="label" oneLine>
          {order}
        </Text>
        <Icon name="chevron-down" size={16} color="quiet" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    height: size.touch,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  layer: {
    flex: 1,
    alignItems: 'flex-end',
    paddingRight: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
  above: { flexShrink: 1 },
  menu: {
    minWidth: 220,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    ...shadow.floating,
  },
  option: {
    minHeight: 48,
    paddingHorizontal: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
