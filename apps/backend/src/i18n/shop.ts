import { createTranslator } from './translator'

export const translateShop = createTranslator({
  en: {
    paidTitle: 'Payment received for order #{{number}}',
    paidBody: 'Thank you.{{donationNote}}',
    donationNote: ' {{donation}} goes to homeless animals.',
    paidWithoutStockTitle: 'Order #{{number}} is delayed',
    paidWithoutStockBody:
      'An item sold out before your payment arrived. We will restock it or refund you.',
    shippedTitle: 'Order #{{number}} is on its way',
    shippedBody: 'Tracking number: {{tracking}}',
    cancelledTitle: 'Order #{{number}} was cancelled',
    cancelledBody: 'There is nothing to pay.',
    refundingTitle: 'Order #{{number}} was cancelled',
    refundingBody: 'We are sorry. We will refund your {{total}}.',
    receiptSubject: 'Your Pulang receipt for order #{{number}}',
    receiptIntro: 'Thank you for order #{{number}}.{{donationNote}}',
    receiptPayment:
      'Total paid: {{total}}\nPaid on: {{paidAt}} (Malaysia time)\nPayment reference: {{reference}}',
    receiptAddress: 'Deliver to:',
    receiptFooter: 'Follow your order: {{orderUrl}}\nQuestions? Write to {{contactEmail}}',
    receiptSms:
      'Pulang: we received {{total}} for order #{{number}}.{{donationNote}} Your receipt is in the app under My orders.',
  },
  ms: {
    paidTitle: 'Bayaran pesanan #{{number}} diterima',
    paidBody: 'Terima kasih.{{donationNote}}',
    donationNote: ' {{donation}} disalurkan kepada haiwan terbiar.',
    paidWithoutStockTitle: 'Pesanan #{{number}} tertangguh',
    paidWithoutStockBody:
      'Ada barang yang habis sebelum bayaran anda tiba. Kami akan menambah stok atau memulangkan wang anda.',
    shippedTitle: 'Pesanan #{{number}} dalam perjalanan',
    shippedBody: 'Nombor penjejakan: {{tracking}}',
    cancelledTitle: 'Pesanan #{{number}} dibatalkan',
    cancelledBody: 'Tiada bayaran diperlukan.',
    refundingTitle: 'Pesanan #{{number}} dibatalkan',
    refundingBody: 'Maaf. Kami akan memulangkan {{total}} anda.',
    receiptSubject: 'Resit Pulang untuk pesanan #{{number}}',
    receiptIntro: 'Terima kasih atas pesanan #{{number}}.{{donationNote}}',
    receiptPayment:
      'Jumlah dibayar: {{total}}\nDibayar pada: {{paidAt}} (waktu Malaysia)\nRujukan bayaran: {{reference}}',
    receiptAddress: 'Hantar kepada:',
    receiptFooter: 'Ikuti pesanan anda: {{orderUrl}}\nAda soalan? Hubungi {{contactEmail}}',
    receiptSms:
      'Pulang: {{total}} diterima untuk pesanan #{{number}}.{{donationNote}} Resit ada dalam aplikasi, di Pesanan saya.',
  },
  zh: {
    paidTitle: '已收到订单 #{{number}} 的付款',
    paidBody: '谢谢你！{{donationNote}}',
    donationNote: '{{donation}} 将用于帮助流浪动物。',
    paidWithoutStockTitle: '订单 #{{number}} 将延迟发货',
    paidWithoutStockBody: '收到你的付款前，有商品已售完。我们会补货或退款给你。',
    shippedTitle: '订单 #{{number}} 已发货',
    shippedBody: '快递单号：{{tracking}}',
    cancelledTitle: '订单 #{{number}} 已取消',
    cancelledBody: '你无需付款。',
    refundingTitle: '订单 #{{number}} 已取消',
    refundingBody: '很抱歉，我们会退还 {{total}} 给你。',
    receiptSubject: 'Pulang 订单 #{{number}} 收据',
    receiptIntro: '感谢你的订单 #{{number}}。{{donationNote}}',
    receiptPayment:
      '已付总额：{{total}}\n付款时间：{{paidAt}}（马来西亚时间）\n付款编号：{{reference}}',
    receiptAddress: '收货地址：',
    receiptFooter: '查看订单：{{orderUrl}}\n如有疑问，请联系 {{contactEmail}}',
    receiptSms: 'Pulang：已收到订单 #{{number}} 的 {{total}}。{{donationNote}}收据见“我的订单”。',
  },
})
