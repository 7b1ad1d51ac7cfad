import AudioLines from 'lucide-react-native/icons/audio-lines';
import Gauge from 'lucide-react-native/icons/gauge';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Card, Divider } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { VOICE_SAMPLE } from '../../domain/samplePhrases';
import { usePlayMessage } from '../../hooks/usePlayMessage';
import { strings } from '../../i18n/strings';
import { SettingSegments } from './SettingSegments';

const NoticeArea = styled.View`
  padding: 0 16px 16px;
`;

export function SoundCard({ onOpenSoundCheck }) {
  const { speaker } = useServices();
  const playMessage = usePlayMessage();
  const [noticeCode, setNoticeCode] = useState(null);
  const { speechRate, voice, soundCheckSubtitle } = strings.settings;

  async function playSample() {
    const [{ errorCode }, isVolumeLow] = await Promise.all([
      playMessage(VOICE_SAMPLE),
      speaker.isVolumeLow(),
    ]);
    setNoticeCode(errorCode ?? (isVolumeLow ? 'low_volume' : null));
  }

  return (
    <Card>
      <ListRow Icon={Gauge} title={speechRate.title} />
      <SettingSegments
        name="speechRate"
        values={['normal', 'slow']}
        onSelect={playSample}
      />
      <Divider />
      <ListRow
        Icon={AudioLines}
        title={voice.title}
        subtitle={voice.subtitle}
      />
      <SettingSegments
        name="voice"
        values={['standard', 'higher']}
        onSelect={playSample}
      />
      {noticeCode && (
        <NoticeArea>
          <InlineNotice
            tone="warning"
            text={strings.speaker.speechNotices[noticeCode]}
          />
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
