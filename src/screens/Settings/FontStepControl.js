import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { TileFace } from '../../components/TileFace';
import { useAppActions } from '../../context/useAppActions';
import { useSetting } from '../../context/useAppState';
import { FONT_STEPS, getFontStepSizes } from '../../domain/layout/sizes';
import { TILE_SAMPLE } from '../../domain/samplePhrases';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';
import { StepSlider } from './StepSlider';

// One size at every step, so the tile does not move the slider during a drag.
const TILE_SHAPE = {
  width: 280,
  height: 80,
  isRow: true,
  minPictureSize: 56,
  lineCount: 1,
};

const Body = styled.View`
  gap: 4px;
  padding: 0 16px 4px;
`;

const SampleTile = styled.View`
  height: ${TILE_SHAPE.height}px;
  border: 1px solid ${({ theme }) => theme.colors.tileOutline};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

export function FontStepControl() {
  const fontStep = useSetting('fontStep');
  const { updateSettings } = useAppActions();
  const { title, formatValue } = strings.settings.fontStep;
  const valueText = formatValue(fontStep, FONT_STEPS.length);
  const { tileFontSize } = getFontStepSizes(fontStep);

  return (
    <>
      <ListRow
        Icon={ALargeSmall}
        title={title}
        trailing={
          <AppText variant="label" color="onSurfaceVariant">
            {valueText}
          </AppText>
        }
      />
      <Body>
        <SampleTile testID="settings-sample-tile">
          <TileFace
            label={TILE_SAMPLE.text}
            picture={TILE_SAMPLE.picture}
            category={TILE_SAMPLE.category}
            shape={{ ...TILE_SHAPE, fontSize: tileFontSize }}
          />
        </SampleTile>
        <StepSlider
          testID="setting-fontStep"
          label={title}
          value={fontStep}
          valueText={valueText}
          stepCount={FONT_STEPS.length}
          onChange={step => updateSettings({ fontStep: step })}
        />
      </Body>
    </>
  );
}
