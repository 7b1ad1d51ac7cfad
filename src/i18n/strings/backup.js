import { MAX_BACKUP_BYTES } from '../../domain/backupFormat';
import { MAX_CUSTOM_PHRASE_COUNT, MAX_MEDIA_BYTES } from '../../domain/limits';
import { formatDateTime } from '../formatDate';
import { formatMegabytes } from '../formatMegabytes';
import { common } from './common';

const { formatMessageCount, formatPhraseCount } = common;

export const backup = {
  title: 'النسخ الاحتياطي',
  readOnly:
    'النسخ والاستعادة متوقفان لأن التطبيق لم يفتح البيانات المحفوظة. يُرجى إعادة تشغيله أو تحديثه.',
  privacy:
    'الملف غير مشفّر، ولا يغادر الجهاز إلا إلى الوجهة المختارة عند المشاركة.',

  phrases: 'العبارات',
  photos: 'الصور',
  recordings: 'التسجيلات',

  exportSection: 'حفظ نسخة',
  exportTitle: 'العبارات والإعدادات',
  exportHint: 'مع الصور والتسجيلات والأكثر استخدامًا',
  emptyTitle: 'لا عبارات خاصة بعد',
  emptyHint: 'تحفظ النسخة الإعدادات والأكثر استخدامًا',
  includeLog: 'تضمين سجل الاستخدام',
  export: 'حفظ نسخة ومشاركتها',
  logOmitted: 'لم يُضمَّن فيها سجل الاستخدام.',

  importSection: 'استعادة نسخة',
  importTitle: 'من جهاز آخر أو نسخة سابقة',
  importHint: 'يُفحص الملف ويُعرض محتواه قبل أي تغيير',
  import: 'اختيار ملف النسخة',

  confirmTitle: 'استعادة هذه النسخة؟',
  confirm: 'استعادة',
  formatCreatedAt: date => `حُفظت في ${formatDateTime(date)}`,
  formatReplacement: phraseCount =>
    phraseCount === 0
      ? 'تحلّ محلّ الإعدادات والأكثر استخدامًا في هذا الجهاز.'
      : `تحلّ محلّ الإعدادات والأكثر استخدامًا والعبارات الخاصة في هذا الجهاز (${formatPhraseCount(phraseCount)}).`,
  logKept: 'ليس فيها سجل استخدام، فيبقى السجل الحالي كما هو.',
  formatLogReplacement: (backupCount, currentCount) =>
    `سجلها (${formatMessageCount(backupCount)}) يحلّ محلّ السجل الحالي (${formatMessageCount(currentCount)}).`,

  stages: {
    exporting: 'جارٍ تجهيز النسخة…',
    sharing: 'جارٍ فتح المشاركة…',
    picking: 'جارٍ فتح الملف…',
    verifying: 'جارٍ فحص الملف…',
    restoring: 'جارٍ استعادة النسخة…',
  },

  results: {
    exported: 'جُهّزت النسخة. يُرجى التأكد من وصول الملف إلى وجهته.',
    exported_with_missing_media:
      'جُهّزت النسخة بكل العبارات، لكن بعض الصور أو التسجيلات مفقود من هذا الجهاز فلم يُنسخ.',
    restored: 'استُعيدت البيانات.',
    discarded: 'حُذفت البيانات السابقة.',
    erased: 'مُسح كل شيء. الجهاز جاهز لشخص آخر.',
    cancelled: 'أُلغيت العملية، ولم يتغيّر شيء.',
    not_backup:
      'هذا الملف ليس نسخة احتياطية من نبرة. لم يتغيّر شيء. يُرجى اختيار ملف آخر.',
    truncated:
      'الملف ناقص أو فارغ. لم يتغيّر شيء. يُرجى تنزيله أو إرساله من جديد.',
    damaged: 'الملف تالف. لم يتغيّر شيء. يُرجى إرساله من جديد أو اختيار غيره.',
    newer_version:
      'هذه النسخة من إصدار أحدث من نبرة. لم يتغيّر شيء. يُرجى تحديث التطبيق.',
    too_large: `الملف أكبر من حدّ النسخة الاحتياطية (نحو ${formatMegabytes(MAX_BACKUP_BYTES)}). لم يتغيّر شيء.`,
    unreadable:
      'تعذّر فتح الملف. لم يتغيّر شيء. يُرجى حفظه على الجهاز ثم اختياره من جديد.',
    export_failed:
      'تعذّر تجهيز النسخة أو مشاركتها. يُرجى التأكد من وجود مساحة كافية وإعادة المحاولة.',
    restore_failed:
      'تعذّرت الاستعادة، ولم يتغيّر شيء. يُرجى التأكد من وجود مساحة كافية وإعادة المحاولة.',
    limit_exceeded: `العبارات السابقة والحالية معًا تتجاوز الحدّ (${formatPhraseCount(MAX_CUSTOM_PHRASE_COUNT)} أو ${formatMegabytes(MAX_MEDIA_BYTES)}). يُرجى حذف بعض العبارات الحالية أولًا.`,
    discard_failed: 'تعذّر حذف البيانات السابقة. يُرجى إعادة المحاولة.',
    erase_failed:
      'لم يكتمل المسح، وما زالت على الجهاز بيانات. يُرجى إعادة المحاولة قبل تسليمه.',
  },
};
