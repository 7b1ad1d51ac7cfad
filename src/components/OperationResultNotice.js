import CircleCheck from 'lucide-react-native/icons/circle-check';

import { strings } from '../i18n/strings';
import { InlineNotice } from './InlineNotice';

const SUCCESS = { tone: 'primary', Icon: CircleCheck };
const FAILURE = { tone: 'error' };
const APPEARANCES = {
  exported: SUCCESS,
  restored: SUCCESS,
  discarded: SUCCESS,
  erased: SUCCESS,
  cancelled: { tone: 'primary' },
  exported_with_missing_media: { tone: 'warning' },
};

/** Shows a result code of the backup or dataMaintenance service. */
export function OperationResultNotice({ resultCode }) {
  return (
    <InlineNotice
      text={strings.backup.results[resultCode]}
      {...(APPEARANCES[resultCode] ?? FAILURE)}
    />
  );
}
