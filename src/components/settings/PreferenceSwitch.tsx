import { useFeedback } from '../../hooks/useFeedback';
import { usePreference, useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { SwitchRow, type IconName } from '../ui';

export function PreferenceSwitch({
  name,
  icon,
}: {
  name: 'wifiOnly' | 'shareLocation' | 'embedLabels';
  icon: IconName;
}) {
  const { preferences } = useServices();
  const { attempt } = useFeedback();
  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.${name}`)}
      detail={t(`settings.${name}Body`)}
      value={usePreference(name)}
      onChange={(value) => attempt(() => preferences.save({ [name]: value }))}
    />
  );
}
