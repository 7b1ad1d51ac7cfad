import { ListRow } from '../../components/ListRow';
import { useAppActions } from '../../context/useAppActions';
import { useSetting } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { SwitchIndicator } from './SwitchIndicator';

/** A row that toggles the boolean setting `name`. */
export function SettingSwitch({ name, Icon }) {
  const isOn = useSetting(name);
  const { updateSettings } = useAppActions();

  return (
    <ListRow
      testID={`setting-${name}`}
      accessibilityRole="switch"
      aria-checked={isOn}
      Icon={Icon}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => updateSettings({ [name]: !isOn })}
      {...strings.settings.switches[name]}
    />
  );
}
