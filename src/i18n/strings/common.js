import { formatCount } from '../formatCount';

export const common = {
  appName: 'نبرة',
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  retry: 'إعادة المحاولة',
  categories: {
    basic_needs: 'احتياجاتي',
    feelings: 'مشاعري',
    body_parts: 'جسمي',
    time: 'الوقت',
    numbers: 'الأرقام',
    mine: 'عباراتي',
    conversation: 'محادثة',
  },
  formatPhraseCount: count =>
    formatCount(count, {
      zero: 'لا عبارات',
      one: 'عبارة واحدة',
      two: 'عبارتان',
      few: 'عبارات',
      many: 'عبارة',
      other: 'عبارة',
    }),
  formatMessageCount: count =>
    formatCount(count, {
      zero: 'لا رسائل',
      one: 'رسالة واحدة',
      two: 'رسالتان',
      few: 'رسائل',
      many: 'رسالة',
      other: 'رسالة',
    }),
};
