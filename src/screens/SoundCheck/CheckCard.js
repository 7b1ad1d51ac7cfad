import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ActionCard } from '../../components/ActionCard';
import { AppText } from '../../components/AppText';
import { InlineNotice } from '../../components/InlineNotice';

const STATUS_MARKS = {
  idle: { Mark: CircleDashed, color: 'tileOutline' },
  busy: { Mark: CircleEllipsis, color: 'onSurfaceVariant' },
  passed: { Mark: CircleCheck, color: 'primary' },
  failed: { Mark: CircleX, color: 'error' },
};

/** `status` is 'idle', 'busy', 'passed' or 'failed'. */
export function CheckCard({
  Icon,
  title,
  status,
  statusText,
  hintText,
  failureText,
  testID,
  children,
}) {
  const { colors } = useTheme();
  const { Mark, color } = STATUS_MARKS[status];
  const hasFailed = status === 'failed';

  return (
    <View aria-live="polite" collapsable={false} testID={testID}>
      <ActionCard
        Icon={Icon}
        tone={hasFailed ? 'error' : 'primary'}
        title={title}
        subtitle={statusText}
        trailing={<Mark size={28} color={colors[color]} />}
      >
        {children}
        {hasFailed && <InlineNotice tone="error" text={failureText} />}
        {!hasFailed && hintText && (
          <AppText variant="caption" color="onSurfaceVariant">
            {hintText}
          </AppText>
        )}
      </ActionCard>
    </View>
  );
}
