import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';

const STATUS_MARKS = {
  idle: { Mark: CircleDashed, color: 'tileOutline' },
  busy: { Mark: CircleEllipsis, color: 'onSurfaceVariant' },
  passed: { Mark: CircleCheck, color: 'primary' },
  failed: { Mark: CircleX, color: 'error' },
};

const Body = styled.View`
  gap: 12px;
  padding: 4px 16px 16px;
`;

/** `status` is 'idle', 'busy', 'passed' or 'failed'. */
export function CheckCard({
  Icon,
  title,
  status,
  statusText,
  failureText,
  testID,
  children,
}) {
  const { colors } = useTheme();
  const { Mark, color } = STATUS_MARKS[status];
  const hasFailed = status === 'failed';

  return (
    <Card testID={testID}>
      <View accessible aria-live="polite">
        <ListRow
          Icon={Icon}
          tone={hasFailed ? 'error' : 'primary'}
          title={title}
          subtitle={statusText}
          trailing={<Mark size={28} color={colors[color]} />}
        />
      </View>
      {(hasFailed || children) && (
        <Body>
          {children}
          {hasFailed && <InlineNotice tone="error" text={failureText} />}
        </Body>
      )}
    </Card>
  );
}
