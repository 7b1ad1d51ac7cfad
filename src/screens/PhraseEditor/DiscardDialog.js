import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { strings } from '../../i18n/strings';

const labels = strings.phraseEditor.discard;

/** Intercepts every way of leaving the screen, system Back included. */
export function DiscardDialog({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      isDestructive
      Icon={PencilOff}
      title={labels.title}
      message={labels.message}
      confirmLabel={labels.confirm}
      cancelLabel={labels.cancel}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
