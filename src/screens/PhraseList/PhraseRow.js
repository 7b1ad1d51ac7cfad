import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { PhrasePicture } from '../../components/PhrasePicture';
import { Fill, Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';

const labels = strings.phraseEditor.list;

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  margin-top: 8px;
  padding-end: 4px;
`;

const EditTarget = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding-vertical: 12px;
  padding-start: 12px;
`;

const Details = styled(Row)`
  flex-wrap: wrap;
`;

const RecordingBadge = styled(Row)`
  padding: 0 8px;
  border-radius: ${radii.badge}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

export const PhraseRow = memo(function PhraseRowView({
  phrase,
  onEdit,
  onDelete,
}) {
  const { colors } = useTheme();
  const { textAr, category, picture, recording } = phrase;
  const categoryName = strings.common.categories[category];

  return (
    <Container testID="custom-list-row">
      <EditTarget
        accessibilityLabel={labels.formatEditLabel(textAr)}
        accessibilityHint={
          recording ? `${categoryName}، ${labels.recordingBadge}` : categoryName
        }
        onPress={() => onEdit(phrase)}
      >
        <PhrasePicture picture={picture} category={category} size={56} />
        <Fill>
          <AppText variant="title" numberOfLines={2}>
            {textAr}
          </AppText>
          <Details $gap={8}>
            <AppText variant="caption" color="onSurfaceVariant">
              {categoryName}
            </AppText>
            {recording && (
              <RecordingBadge $gap={4}>
                <Mic size={14} color={colors.primary} />
                <AppText variant="caption" color="primary">
                  {labels.recordingBadge}
                </AppText>
              </RecordingBadge>
            )}
          </Details>
        </Fill>
      </EditTarget>
      <DeleteButton
        label={labels.formatDeleteLabel(textAr)}
        onPress={() => onDelete(phrase)}
      />
    </Container>
  );
});
