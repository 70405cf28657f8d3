import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Buttons side by side, or above each other when their words need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, i) => (
        <View key={i} style={styles.place}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  place: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
