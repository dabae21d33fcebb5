export const notifications = {
  title: 'Pemberitahuan',
  settings: 'Tetapan pemberitahuan',
  unread: 'Baharu',
  dismiss: 'Tutup pemberitahuan',
  emptyTitle: 'Tiada yang baharu',
  emptyBody: 'Pertanyaan, amaran haiwan hilang dan kemas kini pesanan akan muncul di sini.',
}
