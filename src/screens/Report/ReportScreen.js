import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { CarerFrame } from '../../components/CarerFrame';
import { InlineNotice } from '../../components/InlineNotice';
import { UnreadDataNotice } from '../../components/UnreadDataNotice';
import { useAppState } from '../../context/useAppState';
import { createReportContent } from '../../domain/reportContent';
import { strings } from '../../i18n/strings';
import { ReportActions } from './ReportActions';
import { ReportOutline } from './ReportOutline';

const { ar, en } = strings.report;

function ReportSummary() {
  const document = useAppState(state => state.document);
  const content = useMemo(
    () => createReportContent(document, Date.now()),
    [document],
  );

  return (
    <>
      <InlineNotice Icon={ShieldCheck} text={ar.privacy} textEn={en.privacy} />
      {content.entryCount === 0 && (
        <InlineNotice tone="warning" text={ar.emptyLog} textEn={en.emptyLog} />
      )}
      <ReportOutline content={content} />
    </>
  );
}

export function ReportScreen() {
  const isReadOnly = useAppState(state => state.isReadOnly);

  return (
    <CarerFrame
      title={ar.title}
      titleEn={en.title}
      footer={<ReportActions disabled={isReadOnly} />}
    >
      {isReadOnly ? <UnreadDataNotice /> : <ReportSummary />}
    </CarerFrame>
  );
}
