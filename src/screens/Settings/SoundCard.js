import AudioLines from 'lucide-react-native/icons/audio-lines';
import Gauge from 'lucide-react-native/icons/gauge';
import Volume2 from 'lucide-react-native/icons/volume-2';
import styled from 'styled-components/native';
import { Card, Divider } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { VOICE_SAMPLE } from '../../domain/samplePhrases';
import { useMessagePreview } from '../../hooks/useMessagePreview';
import { strings } from '../../i18n/strings';
import { SettingSegments } from './SettingSegments';

const NoticeArea = styled.View`
  padding: 0 16px 16px;
`;

export function SoundCard({ onOpenSoundCheck }) {
  const { notice, startPreview } = useMessagePreview();
  const { speechRate, voice, soundCheckSubtitle } = strings.settings;
  const playSample = () => startPreview(VOICE_SAMPLE);

  return (
    <Card>
      <ListRow Icon={Gauge} title={speechRate.title} />
      <SettingSegments name="speechRate" onSelect={playSample} />
      <Divider />
      <ListRow
        Icon={AudioLines}
        title={voice.title}
        subtitle={voice.subtitle}
      />
      <SettingSegments name="voice" onSelect={playSample} />
      {notice && (
        <NoticeArea>
          <InlineNotice tone="warning" text={notice} />
        </NoticeArea>
      )}
      <Divider />
      <ListRow
        testID="settings-sound-check"
        Icon={Volume2}
        title={strings.soundCheck.title}
        subtitle={soundCheckSubtitle}
        onPress={onOpenSoundCheck}
      />
    </Card>
  );
}
