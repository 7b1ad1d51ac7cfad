import Svg, { Path } from 'react-native-svg';
import { IconButton } from './IconButton';

// One path, where lucide's icon has five: every row of a list mounts each path as a native view.
const TRASH_PATH =
  'M3 6h18M8 6V4q0-2 2-2h4q2 0 2 2v2M5 6v14q0 2 2 2h10q2 0 2-2V6M10 11v6M14 11v6';

function TrashIcon({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={TRASH_PATH}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The delete button of a list row. */
export function DeleteButton(props) {
  return <IconButton Icon={TrashIcon} {...props} />;
}
