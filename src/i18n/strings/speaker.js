export const speaker = {
  home: 'الرئيسية',
  mostUsed: 'الأكثر استخدامًا',
  morningGreeting: 'صباح الخير',
  eveningGreeting: 'مساء الخير',
  tagline: 'لمسة واحدة تكفي',
  urgentTitle: 'أمر عاجل',
  yesNoTitle: 'نعم / لا',
  formatRepeatLabel: text => `إعادة النطق: ${text}`,
  gear: {
    label: 'الإعدادات',
    action: 'فتح الإعدادات',
    hint: 'للإعدادات: الضغط على الترس ثانيتين',
    hintEn: 'Log: hold the gear',
  },
  paging: {
    next: 'الصفحة التالية',
    previous: 'الصفحة السابقة',
    formatPosition: (pageNumber, pageCount) => `${pageNumber} من ${pageCount}`,
  },
  myPhrasesEmpty: {
    title: 'لا توجد عبارات خاصة بعد',
    hint: 'يضيفها المرافق: الضغط على الترس ثانيتين، ثم «عباراتي».',
  },
  pain: {
    tileLabel: 'الألم',
    title: 'ما شدة الألم؟',
    levelNames: { 1: 'خفيف', 5: 'متوسط', 8: 'شديد', 10: 'لا يُحتمل' },
    formatRange: (firstLevel, lastLevel) =>
      firstLevel === lastLevel
        ? `${firstLevel}`
        : `${firstLevel} إلى ${lastLevel}`,
  },
  spelling: {
    title: 'الحروف',
    placeholder: 'تظهر الحروف هنا',
    speak: 'نطق',
    space: 'مسافة',
    delete: 'حذف',
    clear: 'مسح الكل',
    undo: 'تراجع',
    save: 'حفظ',
    saved: 'محفوظة',
    saveAsPhrase: 'حفظ كعبارة',
    noSuggestion: 'لا اقتراح',
    formatSuggestionLabel: word => `اقتراح: ${word}`,
    limitReached: 'امتلأ السطر',
  },
  speechNotices: {
    voice_missing: 'الصوت العربي غير مثبّت على هذا الجهاز',
    speech_failed: 'الصوت العربي غير مثبّت على هذا الجهاز أو لا يستجيب',
    clip_failed: 'تعذّر تشغيل المقطع الصوتي لهذه العبارة',
    low_volume: 'صوت الجهاز مكتوم أو منخفض جدًا',
  },
  speechNoticesEn: {
    voice_missing: 'Arabic voice not installed on this device',
    speech_failed: 'The Arabic voice is missing or not responding',
    clip_failed: 'The audio clip could not be played',
    low_volume: 'The volume is muted or very low',
  },
  crashTitle: 'حدث خطأ غير متوقع',
};
