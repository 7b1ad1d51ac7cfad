import { useAppState } from '../context/useAppState';
import { strings } from '../i18n/strings';
import { InlineNotice } from './InlineNotice';

/** Keeps a carer from reading a log that could not be opened as a log without messages. */
export function UnreadDataNotice() {
  const isReadOnly = useAppState(state => state.isReadOnly);
  const { unreadData, unreadDataEn } = strings.storage;
  return isReadOnly ? (
    <InlineNotice tone="warning" text={unreadData} textEn={unreadDataEn} />
  ) : null;
}
