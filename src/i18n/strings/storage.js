import { common } from './common';

export const storage = {
  notices: {
    data_reset: {
      title: 'أُعيد ضبط التطبيق',
      message: 'كانت البيانات المحفوظة تالفة.',
    },
    data_lost: {
      title: 'أُعيد ضبط التطبيق',
      message: 'لم يُعثر على البيانات المحفوظة.',
    },
    data_repaired: {
      title: 'تلف جزء من البيانات',
      message: 'أُزيل الجزء التالف، والباقي سليم.',
    },
    read_failed: {
      title: 'تعذّرت قراءة البيانات',
      message: 'النطق يعمل، لكن التغييرات لن تُحفظ. يُرجى إعادة تشغيل التطبيق.',
    },
    newer_version: {
      title: 'البيانات من إصدار أحدث',
      message: 'النطق يعمل، لكن التغييرات لن تُحفظ. يُرجى تحديث التطبيق.',
    },
    write_failed: {
      title: 'تعذّر حفظ التغييرات',
      message: 'قد تكون مساحة الجهاز ممتلئة. ستُعاد المحاولة مع التغيير التالي.',
    },
  },
  recoveryHint: 'في الإعدادات بيانات سابقة يمكن استعادتها.',
  unreadData:
    'لم يفتح التطبيق البيانات المحفوظة، فلا تظهر الرسائل السابقة ولا يتوفّر التقرير. يُرجى إعادة تشغيله أو تحديثه.',
  unreadDataEn:
    'The saved data did not open, so earlier messages and the report are unavailable. Restart or update the app.',

  snapshot: {
    title: 'بيانات سابقة يمكن استعادتها',
    formatContents: phraseCount =>
      phraseCount === 0
        ? 'الإعدادات فقط'
        : `الإعدادات و${common.formatPhraseCount(phraseCount)}`,
    restore: 'استعادة',
    restoreTitle: 'استعادة البيانات السابقة؟',
    restoreMessage:
      'تحلّ الإعدادات السابقة محلّ الحالية، وتعود العبارات المفقودة. تبقى العبارات الحالية بأحدث تعديل لها، ولا يتغيّر سجل الاستخدام.',
    discard: 'حذف',
    discardTitle: 'حذف البيانات السابقة؟',
    discardMessage:
      'تُحذف الإعدادات السابقة والعبارات المفقودة مع صورها وتسجيلاتها، ولا يمكن استعادتها بعد ذلك.',
  },

  erase: {
    title: 'مسح كل شيء',
    subtitle: 'قبل تسليم الجهاز إلى شخص آخر',
    busy: 'جارٍ المسح…',
    confirmTitle: 'مسح كل شيء؟',
    confirmMessage:
      'تُحذف من هذا الجهاز العبارات الخاصة وصورها وتسجيلاتها، وسجل الاستخدام، ونص التهجئة، والإعدادات. لا يمكن التراجع عن ذلك.',
    backupAdvice: 'يُستحسن أولًا حفظ نسخة من «النسخ الاحتياطي».',
    confirm: 'مسح نهائي',
  },
};
