import { createTranslator } from './translator'

export const translateChat = createTranslator({
  en: {
    listingEnquiry: '{{sender}} is asking about {{pet}}',
    reportEnquiry: '{{sender}} wrote about your Lost & Found report',
    photo: 'Sent a photo',
  },
  ms: {
    listingEnquiry: '{{sender}} bertanya tentang {{pet}}',
    reportEnquiry: '{{sender}} menghubungi anda tentang laporan haiwan anda',
    photo: 'Menghantar foto',
  },
  zh: {
    listingEnquiry: '{{sender}}想了解{{pet}}',
    reportEnquiry: '{{sender}}回应了你的寻宠启事',
    photo: '发来一张照片',
  },
})
