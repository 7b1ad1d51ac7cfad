import CirclePause from 'lucide-react-native/icons/circle-pause';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/Flex';
import { useAppActions } from '../../context/useAppActions';
import { useSetting } from '../../context/useAppState';
import { strings } from '../../i18n/strings';

const { ar, en } = strings.usageLog;

export function LogDisabledNotice() {
  const isLogEnabled = useSetting('logEnabled');
  const { updateSettings } = useAppActions();

  if (isLogEnabled) {
    return null;
  }
  return (
    <Column $gap={8}>
      <InlineNotice
        tone="warning"
        Icon={CirclePause}
        text={ar.logDisabled}
        textEn={en.logDisabled}
      />
      <Button
        variant="neutral"
        label={ar.enableLog}
        labelEn={en.enableLog}
        onPress={() => updateSettings({ logEnabled: true })}
      />
    </Column>
  );
}
