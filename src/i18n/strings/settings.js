import { common } from './common';

export const settings = {
  title: 'الإعدادات',
  titleEn: 'Settings',
  sections: {
    display: 'العرض',
    access: 'طريقة الاستخدام',
    sound: 'الصوت',
    data: 'البيانات والخصوصية',
  },
  usageLog: {
    formatTodayCount: count => `${common.formatMessageCount(count)} اليوم`,
    disabled: 'حفظ الرسائل متوقف',
  },
  fontStep: {
    title: 'حجم الخط',
    formatValue: (step, stepCount) => `${step} من ${stepCount}`,
  },
  switches: {
    darkTheme: { title: 'الوضع الداكن' },
    englishLine: {
      title: 'الترجمة الإنجليزية',
      subtitle: 'سطر تحت الرسالة لمن لا يقرأ العربية',
    },
    keepAwake: {
      title: 'إبقاء الشاشة مضاءة',
      subtitle: 'لا تنطفئ في شاشات التحدث',
    },
    oneHanded: { title: 'يد واحدة', subtitle: 'الأزرار قريبة من الإبهام' },
    yesNoOnly: {
      title: 'نعم / لا فقط',
      subtitle: 'يخفي بقية الشاشات. للعودة إلى هنا: الضغط على الترس ثانيتين.',
    },
    vibration: { title: 'الاهتزاز عند اللمس' },
    logEnabled: {
      title: 'حفظ الرسائل في السجل',
      subtitle: 'تُحفظ على هذا الجهاز فقط',
    },
  },
  handSide: {
    title: 'اليد المستخدمة',
    right: 'اليمنى',
    left: 'اليسرى',
  },
  speechRate: { title: 'سرعة النطق', normal: 'عادية', slow: 'بطيئة' },
  voice: {
    title: 'طبقة الصوت',
    subtitle: 'للعبارات الجاهزة. «الأعلى» هي الصوت الاصطناعي نفسه بطبقة أحدّ.',
    standard: 'الأساسية',
    higher: 'الأعلى',
  },
  soundCheckSubtitle: 'للتأكد من أن الجهاز ينطق',
  backupSubtitle: 'حفظ البيانات في ملف أو استعادتها',
  aboutSubtitle: 'حدود الاستخدام والخصوصية والتراخيص',
};
