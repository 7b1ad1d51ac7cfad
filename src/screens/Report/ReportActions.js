import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import styled from 'styled-components/native';
import { ButtonRow, RowButton } from '../../components/ButtonRow';
import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/Flex';
import { useServices } from '../../context/ServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { strings } from '../../i18n/strings';

const { ar, en } = strings.report;

// 'completed' has no notice: the share sheet, and Android's print dialog,
// resolve alike whether or not the carer went through with it.
const NOTICES = {
  print: {
    cancelled: { text: ar.printCancelled, textEn: en.printCancelled },
    failed: { tone: 'error', text: ar.printFailed, textEn: en.printFailed },
  },
  share: {
    failed: { tone: 'error', text: ar.shareFailed, textEn: en.shareFailed },
  },
};

// Narrower than RowButton, so that both share a line on a small phone.
const ActionButton = styled(RowButton)`
  min-width: 0;
  padding: 4px 8px;
`;

export function ReportActions({ disabled }) {
  const { report } = useServices();
  const { runningTask, runTask } = useExclusiveTask();
  const [notice, setNotice] = useState(null);

  function getButtonProps(action, runAction) {
    return {
      testID: `report-${action}`,
      label: ar[action],
      labelEn: en[action],
      isBusy: runningTask === action,
      disabled: disabled || runningTask !== null,
      onPress: () =>
        runTask(action, async () => {
          setNotice(null);
          const status = await runAction();
          setNotice(NOTICES[action][status] ?? null);
        }),
    };
  }

  return (
    <Column $gap={12}>
      {notice && <InlineNotice {...notice} />}
      <ButtonRow>
        <ActionButton
          Icon={Share2}
          {...getButtonProps('share', report.sharePdf)}
        />
        <ActionButton
          Icon={Printer}
          variant="tonal"
          {...getButtonProps('print', report.printPage)}
        />
      </ButtonRow>
    </Column>
  );
}
