// Intl is avoided because a phone's locale may select Hijri dates or
// Arabic-Indic digits. Every function reads the Date in local time.

const CALENDARS = {
  ar: {
    weekdays: 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' '),
    months:
      'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(
        ' ',
      ),
    dayPeriods: ['ص', 'م'],
    comma: '،',
  },
  en: {
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    dayPeriods: ['AM', 'PM'],
    comma: ',',
  },
};

/** «10:42 ص» */
export function formatTime(date, language = 'ar') {
  const hour = date.getHours();
  const minutes = String(date.getMinutes()).padStart(2, '0');
  const dayPeriod = CALENDARS[language].dayPeriods[hour < 12 ? 0 : 1];
  return `${hour % 12 || 12}:${minutes} ${dayPeriod}`;
}

/** «السبت، 9 يناير» */
export function formatDay(date, language = 'ar') {
  const { weekdays, months, comma } = CALENDARS[language];
  return `${weekdays[date.getDay()]}${comma} ${date.getDate()} ${months[date.getMonth()]}`;
}

/** «9 يناير 2027» */
export function formatDate(date, language = 'ar') {
  const { months } = CALENDARS[language];
  return `${date.getDate()} ${months[date.getMonth()]} ${date.getFullYear()}`;
}

/** «9 يناير 2027، 10:42 ص» */
export function formatDateTime(date, language = 'ar') {
  const { comma } = CALENDARS[language];
  return `${formatDate(date, language)}${comma} ${formatTime(date, language)}`;
}
