import Play from 'lucide-react-native/icons/play';
import { AppText } from '../../components/AppText';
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
      {...cardProps}
    >
      <Button
        variant="tonal"
        Icon={Play}
        label={actionLabel}
        isBusy={check.status === 'busy'}
        onPress={check.runCheck}
      />
      {check.status === 'passed' && (
        <AppText variant="caption" color="onSurfaceVariant">
          {passedAdvice}
        </AppText>
      )}
    </CheckCard>
  );
}
