import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/Flex';
import { strings } from '../../i18n/strings';
import { CarerActions } from './CarerActions';
import { SpeakerActions } from './SpeakerActions';

const { errors } = strings.phraseEditor;

export function EditorFooter({ isOpenedBySpeaker, errorCode, ...actionProps }) {
  const Actions = isOpenedBySpeaker ? SpeakerActions : CarerActions;
  return (
    <Column $gap={12}>
      {errorCode && <InlineNotice tone="error" text={errors[errorCode]} />}
      <Actions {...actionProps} />
    </Column>
  );
}
