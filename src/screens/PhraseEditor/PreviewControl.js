import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { strings } from '../../i18n/strings';

const labels = strings.phraseEditor.voice;

/** `preview` is the result of useDraftPreview. */
export function PreviewControl({ preview }) {
  const { canPlay, isPlaying, notice, togglePreview } = preview;
  return (
    <>
      {notice && <InlineNotice tone="warning" text={notice} />}
      <Button
        variant="tonal"
        Icon={isPlaying ? Square : Volume2}
        label={isPlaying ? labels.stopPreview : labels.preview}
        disabled={!canPlay && !isPlaying}
        onPress={togglePreview}
      />
    </>
  );
}
