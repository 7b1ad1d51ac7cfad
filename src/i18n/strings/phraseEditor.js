import {
  MAX_CUSTOM_PHRASE_COUNT,
  MAX_MEDIA_BYTES,
  MAX_RECORDING_BYTES,
  MAX_RECORDING_DURATION_MS,
  MAX_TEXT_LENGTH,
} from '../../domain/limits';
import { formatCount } from '../formatCount';
import { convertToMegabytes, formatMegabytes } from '../formatMegabytes';

const formatDuration = durationMs =>
  formatCount(Math.round(durationMs / 1000), {
    zero: 'أقل من ثانية',
    one: 'ثانية واحدة',
    two: 'ثانيتان',
    few: 'ثوانٍ',
    many: 'ثانية',
    other: 'ثانية',
  });

const maxDuration = formatDuration(MAX_RECORDING_DURATION_MS);
const maxRecordingSize = formatMegabytes(MAX_RECORDING_BYTES);
const maxMediaSize = formatMegabytes(MAX_MEDIA_BYTES);

export const phraseEditor = {
  newTitle: 'عبارة جديدة',
  editTitle: 'تعديل العبارة',
  save: 'حفظ',
  category: 'الفئة',
  list: {
    add: 'إضافة عبارة',
    emptyTitle: 'لا توجد عبارات خاصة بعد',
    emptyHint:
      'يمكن إضافة أسماء الأهل والطلبات اليومية، ولكل عبارة صورة وصوت مألوف.',
    recordingBadge: 'تسجيل',
    missingVoiceWarning:
      'لم يُعثر على صوت عربي في الجهاز، فلن تُسمع العبارات التي ليس لها تسجيل.',
    formatEditLabel: text => `تعديل: ${text}`,
    formatDeleteLabel: text => `حذف: ${text}`,
    formatMediaUsage: byteCount =>
      `الوسائط: ${convertToMegabytes(byteCount)} من ${maxMediaSize}`,
  },
  deletion: {
    title: 'حذف العبارة؟',
    formatMessage: text =>
      `ستُحذف «${text}» من كل الشاشات، ويبقى ما نُطق منها في سجل الاستخدام.`,
    confirm: 'حذف',
  },
  text: {
    label: 'نص العبارة',
    placeholder: 'مثال: أريد الاتصال بابنتي',
    formatCounter: count => `${count} من ${MAX_TEXT_LENGTH}`,
  },
  picture: {
    label: 'الصورة',
    none: 'بلا صورة',
    pictogram: 'رمز جاهز',
    photo: 'صورة من الجهاز',
    hint: 'الصورة تُغني عن القراءة',
    choosePictogram: 'اختيار رمز',
    choosePhoto: 'اختيار صورة',
    remove: 'إزالة الصورة',
  },
  voice: {
    label: 'الصوت',
    device: 'صوت الجهاز',
    deviceHint: 'يقرأ النص كما كُتب',
    missingVoiceHint: 'غير متاح بالعربية',
    missingVoiceWarning:
      'يمكن حفظ العبارة، لكنها لن تُسمع حتى يُثبَّت صوت عربي أو يُضاف تسجيل.',
    recording: 'تسجيل صوتي',
    formatDuration,
    preview: 'استماع',
    stopPreview: 'إيقاف',
    import: 'إضافة تسجيل بصوت مألوف',
    importHint: `ملف صوتي حتى ${maxDuration} و${maxRecordingSize}`,
    importInstructions: 'يُسجَّل الصوت في تطبيق التسجيل بالهاتف، ثم يُختار ملفه.',
    importing: 'جارٍ فحص الملف…',
    replace: 'استبدال التسجيل',
    remove: 'إزالة التسجيل',
    fallbackNotice:
      'تعذّر تشغيل التسجيل، فنُطق النص بصوت الجهاز. يُرجى استبدال التسجيل أو إزالته.',
  },
  recordingCheck: {
    title: 'هل ما زال التسجيل مناسبًا؟',
    formatMessage: text =>
      `صار النص «${text}»، والتسجيل هو ما سيُسمع عند لمس العبارة.`,
    keep: 'إبقاء التسجيل',
    remove: 'حفظ دونه',
  },
  discard: {
    title: 'تجاهل التغييرات؟',
    message: 'لم تُحفظ التغييرات، وستضيع عند الخروج.',
    confirm: 'تجاهل',
    cancel: 'متابعة التعديل',
  },
  errors: {
    text_blank: 'يُرجى كتابة نص العبارة.',
    text_too_long: `النص أطول من ${MAX_TEXT_LENGTH} حرفًا. يُرجى اختصاره.`,
    text_duplicate: 'هذه العبارة موجودة في «عباراتي».',
    text_bundled: 'هذه العبارة جاهزة في هذه الفئة. يمكن حفظها في «عباراتي».',
    phrase_limit_reached: `اكتمل الحد الأقصى: ${MAX_CUSTOM_PHRASE_COUNT} عبارة. لإضافة عبارة يلزم حذف أخرى.`,
    write_failed:
      'تعذّر حفظ التغيير، وقد تكون مساحة الجهاز ممتلئة. يُرجى إعادة المحاولة.',
    storage_read_only:
      'الحفظ متوقف لأن البيانات السابقة لم تُقرأ. يُرجى إعادة فتح التطبيق أو تحديثه.',
    copy_failed: 'تعذّر نسخ الملف إلى التطبيق، وقد تكون مساحة الجهاز ممتلئة.',
    media_limit_reached: `بهذا الملف يتجاوز مجموع الصور والتسجيلات ${maxMediaSize}. يلزم أولًا إزالة بعضها من عبارات أخرى.`,
    photo_unreadable:
      'تعذّر فتح الصورة: الملف تالف أو صيغته غير مدعومة. يُرجى اختيار صورة أخرى.',
    recording_unreadable:
      'تعذّرت قراءة الملف. إن كان في تخزين سحابي فيلزم تنزيله إلى الجهاز أولًا.',
    recording_empty: 'الملف فارغ. يُرجى اختيار تسجيل آخر.',
    recording_too_large: `حجم الملف أكبر من ${maxRecordingSize}. يُرجى اختيار تسجيل أصغر.`,
    recording_too_long: `التسجيل أطول من ${maxDuration}. يُرجى قصّه أو اختيار تسجيل أقصر.`,
    recording_unplayable:
      'هذا الجهاز لا يشغّل صيغة الملف، أو أن الملف تالف. من الصيغ المناسبة: M4A أو MP3.',
    recording_format_unknown:
      'اسم الملف بلا امتداد، ولم يتعرّف الجهاز على صيغته. من الصيغ المناسبة: M4A أو MP3.',
  },
};
