import { AccessGate } from '../src/components/access/AccessGate';
import { Screen } from '../src/components/ui';

export default function WelcomeRoute() {
  return (
    <Screen padBottom>
      <AccessGate />
    </Screen>
  );
}
