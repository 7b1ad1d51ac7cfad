import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { strings } from '../i18n/strings';
import { Button } from './Button';
import { Column } from './Flex';
import { InlineNotice } from './InlineNotice';

/** Leads to the sound check, which has the steps to install a voice. */
export function MissingVoiceNotice({ text, canOpenSoundCheck = true }) {
  const navigation = useNavigation();
  return (
    <Column $gap={8}>
      <InlineNotice testID="missing-voice-notice" tone="warning" text={text} />
      {canOpenSoundCheck && (
        <Button
          variant="tonal"
          Icon={AudioLines}
          label={strings.soundCheck.title}
          onPress={() => navigation.navigate('SoundCheck')}
        />
      )}
    </Column>
  );
}
