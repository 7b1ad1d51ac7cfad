import Archive from 'lucide-react-native/icons/archive';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { ActionCard } from '../../components/ActionCard';
import { Button } from '../../components/Button';
import { useAppState } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { ContentCounts } from './ContentCounts';
import { LogCheckbox } from './LogCheckbox';

export function ExportCard({ disabled, onExport }) {
  const customPhrases = useAppState(state => state.document.customPhrases);
  const [includesLog, setIncludesLog] = useState(false);
  const isEmpty = customPhrases.length === 0;

  return (
    <ActionCard
      Icon={Archive}
      title={isEmpty ? strings.backup.emptyTitle : strings.backup.exportTitle}
      subtitle={isEmpty ? strings.backup.emptyHint : strings.backup.exportHint}
    >
      {!isEmpty && <ContentCounts customPhrases={customPhrases} />}
      <LogCheckbox
        isChecked={includesLog}
        disabled={disabled}
        onChange={setIncludesLog}
      />
      <Button
        testID="backup-export"
        Icon={Share2}
        label={strings.backup.export}
        disabled={disabled}
        onPress={() => onExport(includesLog)}
      />
    </ActionCard>
  );
}
