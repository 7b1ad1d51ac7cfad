import Play from 'lucide-react-native/icons/play';
import { Button } from '../../components/Button';
import { strings } from '../../i18n/strings';
import { CheckCard } from './CheckCard';

/** `check` is the value of usePlaybackCheck. */
export function PlaybackCheckCard({ check, actionLabel, ...cardProps }) {
  const { playbackStatuses, passedAdvice } = strings.soundCheck;

  return (
    <CheckCard
      status={check.status}
      statusText={playbackStatuses[check.status]}
      hintText={check.status === 'passed' ? passedAdvice : null}
      {...cardProps}
    >
      <Button
        variant="tonal"
        Icon={Play}
        label={actionLabel}
        isBusy={check.status === 'busy'}
        onPress={check.runCheck}
      />
    </CheckCard>
  );
}
