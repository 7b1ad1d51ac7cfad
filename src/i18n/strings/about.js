export const about = {
  title: 'عن التطبيق',
  tagline: 'تواصل بلمسة واحدة لمن يصعب عليهم الكلام',
  formatVersion: version => `الإصدار ${version}`,
  noticesLabel: 'معلومات مهمة',
  notices: {
    medical: {
      title: 'وسيلة تواصل فقط',
      subtitle: 'يساعد التطبيق على التواصل، ولا يغني عن الاستشارة الطبية.',
    },
    callBell: {
      title: 'لا يغني عن جرس الاستدعاء',
      subtitle:
        'زر «ساعدوني» يُصدر صوتًا من هذا الجهاز ولا يتصل بأحد. يجب أن يبقى الجرس في متناول اليد.',
    },
    privacy: {
      title: 'البيانات تبقى على الجهاز',
      subtitle:
        'لا حساب ولا اتصال بالإنترنت. لا يخرج شيء من الجهاز إلا حين يشارك المرافق ملفًا، كتقرير أو نسخة احتياطية.',
    },
    voice: {
      title: 'الصوت اصطناعي',
      subtitle:
        'صوت العبارات الجاهزة ليس تسجيلًا لشخص، بل ولّده نموذج حاسوبي دُرّب على مدوّنة الكلام العربي لنوار حلبي.',
    },
    language: {
      title: 'العربية لم تُراجَع بعد',
      subtitle:
        'لم يراجع النصوص ونطقها ناطق أصلي بالعربية ولا أخصائي نطق ولغة. يُستحسن الاستماع إلى العبارات قبل الاعتماد عليها.',
    },
  },
  creditsLabel: 'المصادر والتراخيص',
  credits: [
    {
      purpose: 'توليد الصوت',
      source: 'ara_norm_ziad_hts',
      detail: 'Taha Zerrouki, Oussama Hemina, Karim Hemina',
      licence: 'GPL-3.0',
    },
    {
      purpose: 'تسجيلات تدريب الصوت',
      source: 'Arabic Speech Corpus',
      detail:
        'Nawar Halabi, arabicspeechcorpus.com\ncreativecommons.org/licenses/by/4.0',
      licence: 'CC BY 4.0',
    },
    {
      purpose: 'الخط',
      source: 'IBM Plex Sans Arabic',
      detail: 'IBM',
      licence: 'OFL 1.1',
    },
    {
      purpose: 'صور العبارات',
      source: 'Fluent Emoji',
      detail: 'Microsoft',
      licence: 'MIT',
    },
    {
      purpose: 'الأيقونات',
      source: 'Lucide',
      detail: 'Lucide contributors',
      licence: 'ISC',
    },
    {
      purpose: 'الكلمات الشائعة (منقّحة)',
      source: 'hermitdave/FrequencyWords',
      detail: 'Hermit Dave\ncreativecommons.org/licenses/by-sa/4.0',
      licence: 'CC BY-SA 4.0',
    },
    {
      purpose: 'مكتبات مفتوحة المصدر',
      source: 'React Native, React, Expo',
      detail:
        'React Navigation, styled-components, Zustand, Valibot, nanoid, escape-html, Async Storage, Gesture Handler, Get Random Values, Linear Gradient, Modal, Safe Area Context, Screens, Sound, SVG, Toast Message',
      licence: 'MIT',
    },
    {
      purpose: 'فحص النسخ الاحتياطية',
      source: 'crc-32',
      detail: 'SheetJS',
      licence: 'Apache-2.0',
    },
  ],
};
