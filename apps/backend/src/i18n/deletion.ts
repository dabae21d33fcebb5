import { createTranslator } from './translator'

export const translateDeletion = createTranslator({
  en: {
    title: 'Delete your Pulang account',
    hiding:
      'Your listings, reports and showcase profiles are hidden at once, and you are signed out everywhere.',
    erasure:
      'After {{deletionWaitDays}} days we erase your account, photos, chats and notifications for good.',
    orders:
      'Paid orders still ship until then. We keep their items and amounts for our accounts, without your name or address.',
    cancellation:
      'To keep your account or download your data, sign in to Pulang before it is erased.',
    intro: 'We will send you a code to check that the account is yours.',
    submit: 'Delete my account',
    scheduledTitle: 'Your account will be deleted',
    scheduledBody: 'It is now hidden, and will be erased on {{date}}.',
    noAccountTitle: 'There is nothing to delete',
    noAccountBody: 'No Pulang account uses {{address}}.',
    retry: 'Try another email or number',
  },
  ms: {
    title: 'Padam akaun Pulang anda',
    hiding:
      'Iklan, laporan dan profil pameran anda disembunyikan serta-merta, dan anda dilog keluar pada semua peranti.',
    erasure:
      'Selepas {{deletionWaitDays}} hari, kami memadam akaun, foto, perbualan dan pemberitahuan anda secara kekal.',
    orders:
      'Pesanan berbayar masih dihantar sehingga itu. Kami menyimpan item dan jumlahnya untuk rekod kewangan, tanpa nama atau alamat anda.',
    cancellation:
      'Untuk mengekalkan akaun atau memuat turun data anda, log masuk ke Pulang sebelum akaun dipadam.',
    intro: 'Kami akan menghantar kod untuk memastikan akaun ini milik anda.',
    submit: 'Padam akaun saya',
    scheduledTitle: 'Akaun anda akan dipadam',
    scheduledBody: 'Akaun kini disembunyikan, dan akan dipadam pada {{date}}.',
    noAccountTitle: 'Tiada apa-apa untuk dipadam',
    noAccountBody: 'Tiada akaun Pulang yang menggunakan {{address}}.',
    retry: 'Cuba e-mel atau nombor lain',
  },
  zh: {
    title: '删除你的 Pulang 账户',
    hiding: '你的领养信息、寻宠启事和宠物档案会立即隐藏，所有设备也会退出登录。',
    erasure: '{{deletionWaitDays}} 天后，我们会永久删除你的账户、照片、聊天和通知。',
    orders: '在此之前，已付款的订单仍会发货。订单的商品和金额会留作账目记录，不含你的姓名和地址。',
    cancellation: '如要保留账户或下载数据，请在账户删除前登录 Pulang。',
    intro: '我们会发送验证码，以确认账户属于你。',
    submit: '删除我的账户',
    scheduledTitle: '你的账户将被删除',
    scheduledBody: '账户现已隐藏，并将于 {{date}}永久删除。',
    noAccountTitle: '没有可删除的账户',
    noAccountBody: '没有 Pulang 账户使用 {{address}}。',
    retry: '换一个电邮或号码',
  },
})
