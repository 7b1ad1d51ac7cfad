import AudioLines from 'lucide-react-native/icons/audio-lines';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { CarerFrame } from '../../components/CarerFrame';
import { VOICE_SAMPLE } from '../../domain/samplePhrases';
import { strings } from '../../i18n/strings';
import { CheckCard } from './CheckCard';
import { PlaybackCheckCard } from './PlaybackCheckCard';
import { usePlaybackCheck } from './usePlaybackCheck';
import { useVolumeStatus } from './useVolumeStatus';
import { VoiceInstallationCard } from './VoiceInstallationCard';

export function SoundCheckScreen() {
  const { title, volume, clip, voice } = strings.soundCheck;
  const volumeStatus = useVolumeStatus();
  const clipCheck = usePlaybackCheck(VOICE_SAMPLE, 'clip');
  const voiceCheck = usePlaybackCheck({ text: voice.sampleText }, 'voice');

  return (
    <CarerFrame title={title}>
      <CheckCard
        testID="sound-check-volume"
        Icon={Volume2}
        title={volume.title}
        status={volumeStatus}
        statusText={volume.statuses[volumeStatus]}
        hintText={volume.hint}
        failureText={volume.advice}
      />
      <PlaybackCheckCard
        testID="sound-check-clip"
        Icon={AudioLines}
        title={clip.title}
        check={clipCheck}
        actionLabel={clip.action}
        failureText={clip.failure}
      />
      <PlaybackCheckCard
        testID="sound-check-voice"
        Icon={Speech}
        title={voice.title}
        check={voiceCheck}
        actionLabel={voice.action}
        failureText={strings.speaker.speechNotices[voiceCheck.errorCode]}
      />
      <VoiceInstallationCard />
    </CarerFrame>
  );
}
