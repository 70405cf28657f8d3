import { useLocalSearchParams } from 'expo-router';
import { PhotoDetail } from '../../src/components/detail/PhotoDetail';
import { Screen } from '../../src/components/ui';

export default function PhotoRoute() {
  const { key, cell } = useLocalSearchParams<{ key: string; cell?: string }>();
  return (
    <Screen dark padBottom>
      <PhotoDetail key={key} photoKey={Number(key)} gridCell={Number(cell)} />
    </Screen>
  );
}
