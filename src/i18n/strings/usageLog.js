import { formatCount } from '../formatCount';
import { formatDay, formatTime } from '../formatDate';

// Staff without Arabic read this screen too, so its text has two languages.
// Screen-reader labels are Arabic only.

const ar = {
  title: 'سجل الاستخدام',
  filterGroup: 'نوع الرسائل',
  filters: {
    all: 'الكل',
    phrase: 'عبارة',
    pain: 'ألم',
    spell: 'تهجئة',
    yesno: 'نعم / لا',
  },
  statuses: { urgent: 'عاجل', corrected: 'صُحّح' },
  today: 'اليوم',
  yesterday: 'أمس',
  formatEntryDetail: (date, source) => `${formatTime(date)}، ${source}`,
  formatDeleteLabel: (text, date) => `حذف «${text}»، ${formatTime(date)}`,
  entryDeleted: 'حُذفت الرسالة',
  undo: 'تراجع',
  clearAll: 'مسح الكل',
  clearTitle: 'مسح السجل كله؟',
  clearMessage: 'تُحذف كل الرسائل المسجّلة من هذا الجهاز، ولا يمكن التراجع.',
  clearConfirm: 'مسح',
  emptyTitle: 'لم يُنطق شيء بعد',
  emptyHint: 'تظهر هنا كل رسالة منطوقة مع وقتها.',
  noMatchTitle: 'لا رسائل من هذا النوع',
  noMatchHint: 'في السجل رسائل من أنواع أخرى.',
  showAll: 'عرض الكل',
  logDisabled: 'التسجيل متوقف، فلا تُضاف الرسائل الجديدة.',
  enableLog: 'تشغيل التسجيل',
  chart: {
    title: 'الألم',
    rangeGroup: 'مدة مخطط الألم',
    ranges: { day: '24 ساعة', week: '7 أيام' },
    now: 'الآن',
    weekdays: ['أحد', 'اثنين', 'ثلاثاء', 'أربعاء', 'خميس', 'جمعة', 'سبت'],
    highest: 'الأعلى',
    formatLatest: (level, time) => `آخر درجة ${level}/10 الساعة ${time}`,
    formatPrevious: level => `، وقبلها\u00a0${level}/10`,
    formatEmpty: range => `لم تُذكر درجة ألم في آخر ${range}`,
    formatSummary: (range, { count, latest, highest }) =>
      `مخطط الألم في آخر ${range}. ذُكر الألم ${formatOccurrenceCount(count)}. ` +
      `آخر درجة ${formatReading(latest)}. أعلى درجة ${formatReading(highest)}.`,
  },
};

const en = {
  title: 'Usage log',
  filters: {
    all: 'All',
    phrase: 'Phrase',
    pain: 'Pain',
    spell: 'Spelled',
    yesno: 'Yes / No',
  },
  statuses: { urgent: 'Urgent', corrected: 'Corrected' },
  today: 'Today',
  yesterday: 'Yesterday',
  formatEntryDetail: (date, source) => `${formatTime(date, 'en')}, ${source}`,
  entryDeleted: 'Message deleted',
  undo: 'Undo',
  clearAll: 'Clear all',
  clearTitle: 'Clear the whole log? This cannot be undone.',
  clearConfirm: 'Clear',
  cancel: 'Cancel',
  emptyTitle: 'Nothing spoken yet',
  noMatchTitle: 'No messages of this type',
  showAll: 'Show all',
  logDisabled: 'Recording is off. Nothing new is added.',
  enableLog: 'Turn recording on',
  chart: {
    title: 'Pain',
    ranges: { day: '24 hours', week: '7 days' },
    now: 'Now',
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    highest: 'Highest',
    formatLatest: (level, time) => `Latest ${level}/10 at ${time}`,
    formatPrevious: level => `; before\u00a0it\u00a0${level}/10`,
    formatEmpty: range => `No pain level logged in the last ${range}`,
  },
};

function formatOccurrenceCount(count) {
  return formatCount(count, {
    one: 'مرة واحدة',
    two: 'مرتين',
    few: 'مرات',
    many: 'مرة',
    other: 'مرة',
  });
}

function formatReading({ level, time }) {
  const date = new Date(time);
  return `${level} من 10، ${formatDay(date)}، ${formatTime(date)}`;
}

/** The text of one of the chart geometry's `timeLabels`. */
function formatTimeLabel({ time, isNow }, range, language) {
  const { chart } = usageLog[language];
  const date = new Date(time);
  if (isNow) {
    return chart.now;
  }
  return range === 'day'
    ? formatTime(date, language).replace(':00', '')
    : chart.weekdays[date.getDay()];
}

/** Takes a `summarizePainReadings` result. Names the day unless it is that of `now`. */
function formatLatestReadings({ latest, previous }, now, language) {
  const { chart } = usageLog[language];
  const date = new Date(latest.time);
  const isToday = date.toDateString() === new Date(now).toDateString();
  const daySuffix = isToday ? '' : ` (${formatDay(date, language)})`;
  return (
    chart.formatLatest(latest.level, formatTime(date, language) + daySuffix) +
    (previous ? chart.formatPrevious(previous.level) : '')
  );
}

function formatDayHeading(dayStart, now, language) {
  const getMidnight = dayOffset =>
    new Date(now).setHours(24 * dayOffset, 0, 0, 0);
  if (dayStart === getMidnight(0)) {
    return usageLog[language].today;
  }
  if (dayStart === getMidnight(-1)) {
    return usageLog[language].yesterday;
  }
  return formatDay(new Date(dayStart), language);
}

export const usageLog = {
  ar,
  en,
  formatDayHeading,
  formatLatestReadings,
  formatTimeLabel,
};
