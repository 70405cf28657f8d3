import { WaitingList } from '../../src/components/backup/WaitingList';
import { Screen } from '../../src/components/ui';

export default function WaitingLabelsRoute() {
  return (
    <Screen>
      <WaitingList />
    </Screen>
  );
}
