import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Fill, Row } from '../../components/Flex';

/** Shows a draft's picture or voice, with the controls that change it below. */
export function MediaCard({
  thumbnail,
  title,
  subtitle,
  isRemovable,
  removeLabel,
  onRemove,
  children,
}) {
  return (
    <Card $isPadded>
      <Column $gap={12}>
        <Row $gap={12}>
          {thumbnail}
          <Fill>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          </Fill>
          {isRemovable && (
            <IconButton Icon={Trash} label={removeLabel} onPress={onRemove} />
          )}
        </Row>
        {children}
      </Column>
    </Card>
  );
}
