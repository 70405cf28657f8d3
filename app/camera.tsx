import { CameraScreen } from '../src/components/camera/CameraScreen';
import { Screen } from '../src/components/ui';

export default function CameraRoute() {
  return (
    <Screen dark padBottom>
      <CameraScreen />
    </Screen>
  );
}
