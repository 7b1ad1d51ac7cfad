import { formatDate, formatTime } from '../formatDate';
import { common } from './common';

const ar = {
  title: 'تقرير التسليم',
  pageSummary: 'صفحة واحدة لمن يتسلّم الرعاية، بالعربية والإنجليزية',
  privacy: 'لا يغادر التقرير هذا الجهاز إلا بمشاركته أو طباعته.',
  emptyLog: 'السجل فارغ، فيعرض التقرير طريقة التواصل فقط.',
  print: 'طباعة',
  share: 'مشاركة PDF',
  printCancelled: 'أُلغيت الطباعة.',
  printFailed: 'تعذّرت الطباعة. يمكن إعادة المحاولة أو المشاركة.',
  shareFailed: 'تعذّرت مشاركة الملف. يمكن إعادة المحاولة أو الطباعة.',
  name: 'الاسم',
  room: 'الغرفة',
  communication: 'طريقة التواصل',
  notes: {
    allScreens: 'التواصل بالعربية، بلمس العبارات والحروف ودرجات الألم.',
    yesNoOnly: 'التواصل بالعربية، بزرّين فقط: نعم (أخضر) ولا (أحمر).',
    leftHand: 'الأزرار مرتّبة لليد اليسرى وحدها.',
    rightHand: 'الأزرار مرتّبة لليد اليمنى وحدها.',
    largeText: 'النص معروض بخط كبير.',
    slowSpeech: 'التطبيق ينطق الرسائل ببطء.',
    englishLine: 'تظهر الرسائل الجاهزة بالإنجليزية أيضًا.',
    recordingOff: 'التسجيل متوقف، وقد تنقص هذه الصفحة رسائل أحدث.',
  },
  pain: 'درجات الألم المذكورة',
  formatPainCount: count => `${common.formatMessageCount(count)} في آخر 7 أيام`,
  formatRange: range => `آخر ${range}`,
  timeDirection: 'من 1 إلى 10، والزمن من اليمين إلى اليسار',
  frequent: 'الأكثر تكرارًا',
  frequentScope: 'دون نعم ولا ودرجات الألم',
  latest: 'آخر الرسائل',
  latestOrder: 'الأحدث أولًا',
  noMessages: 'لا رسائل',
  formatTimestamp: date => `${formatDate(date)}، ${formatTime(date)}`,
  formatCoverage: (count, date) =>
    `في السجل ${common.formatMessageCount(count)} منذ ${formatDate(date)}.`,
  disclaimer: 'نبرة وسيلة تواصل. تنقل هذه الصفحة ما قيل، وليست نصيحة طبية.',
};

const en = {
  title: 'Handover report',
  pageSummary: 'One page for the next carer, in Arabic and English',
  privacy: 'The report leaves this device only if you share or print it.',
  emptyLog:
    'The log is empty, so the report shows only how this person communicates.',
  print: 'Print',
  share: 'Share as PDF',
  printCancelled: 'Printing was cancelled.',
  printFailed: 'Printing failed. Try again, or share.',
  shareFailed: 'Sharing failed. Try again, or print.',
  name: 'Name',
  room: 'Room',
  communication: 'How this person communicates',
  notes: {
    allScreens: 'In Arabic, by tapping phrases, letters and pain levels.',
    yesNoOnly: 'In Arabic, with two buttons only: Yes (green), No (red).',
    leftHand: 'The buttons are arranged for the left hand alone.',
    rightHand: 'The buttons are arranged for the right hand alone.',
    largeText: 'Text is shown in large type.',
    slowSpeech: 'The app speaks messages slowly.',
    englishLine: 'Ready-made messages also appear in English.',
    recordingOff: 'Recording is off, so newer messages may be missing.',
  },
  pain: 'Reported pain levels',
  formatRange: range => `Last ${range}`,
  timeDirection: 'From 1 to 10; time runs from right to left',
  frequent: 'Most frequent',
  frequentScope: 'Without yes, no and pain levels',
  latest: 'Latest messages',
  latestOrder: 'Newest first',
  noMessages: 'No messages',
  formatTimestamp: date =>
    `${formatDate(date, 'en')}, ${formatTime(date, 'en')}`,
  formatCoverage: (count, date) =>
    `Messages in the log since ${formatDate(date, 'en')}: ${count}.`,
  disclaimer: 'Nabra is a communication aid. This page is not medical advice.',
};

export const report = { ar, en };
