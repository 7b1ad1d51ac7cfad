import ImagePlus from 'lucide-react-native/icons/image-plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ButtonRow, RowButton } from '../../components/ButtonRow';
import { InlineNotice } from '../../components/InlineNotice';
import { PhrasePicture } from '../../components/PhrasePicture';
import { SectionLabel } from '../../components/SectionLabel';
import { strings } from '../../i18n/strings';
import { MediaCard } from './MediaCard';
import { PictogramChooser } from './PictogramChooser';

const { picture: labels, errors } = strings.phraseEditor;

export function PictureField({
  picture,
  category,
  canImport,
  isImporting,
  errorCode,
  onImport,
  onChange,
}) {
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  function openChooser() {
    Keyboard.dismiss();
    setIsChooserOpen(true);
  }

  function selectPictogram(pictogram) {
    setIsChooserOpen(false);
    onChange(pictogram);
  }

  return (
    <>
      <SectionLabel>{labels.label}</SectionLabel>
      <MediaCard
        thumbnail={
          <PhrasePicture picture={picture} category={category} size={64} />
        }
        title={labels[picture?.type ?? 'none']}
        subtitle={labels.hint}
        isRemovable={picture !== null}
        removeLabel={labels.remove}
        onRemove={() => onChange(null)}
      >
        {errorCode && <InlineNotice tone="error" text={errors[errorCode]} />}
        <ButtonRow>
          <RowButton
            variant="tonal"
            Icon={Shapes}
            label={labels.choosePictogram}
            onPress={openChooser}
          />
          {canImport && (
            <RowButton
              variant="tonal"
              Icon={ImagePlus}
              label={labels.choosePhoto}
              isBusy={isImporting}
              onPress={onImport}
            />
          )}
        </ButtonRow>
      </MediaCard>
      {isChooserOpen && (
        <PictogramChooser
          selectedIcon={picture?.icon}
          category={category}
          onSelect={selectPictogram}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
