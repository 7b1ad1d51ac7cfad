import CirclePause from 'lucide-react-native/icons/circle-pause';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/Flex';
import { useAppActions } from '../../context/useAppActions';
import { useSetting } from '../../context/useAppState';
import { strings } from '../../i18n/strings';

const { ar, en } = strings.usageLog;

export function RecordingOffNotice() {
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
        text={ar.recordingOff}
        textEn={en.recordingOff}
      />
      <Button
        variant="neutral"
        label={ar.enableRecording}
        labelEn={en.enableRecording}
        onPress={() => updateSettings({ logEnabled: true })}
      />
    </Column>
  );
}
