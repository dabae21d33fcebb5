export const sync = {
  status: {
    waiting: 'Menunggu dihantar',
    sending: 'Sedang dihantar',
    refused: 'Perlu perhatian',
  },
  kinds: {
    listing: 'Iklan adopsi',
    report: 'Laporan Hilang & Jumpa',
    showcase: 'Profil haiwan',
    favourite: 'Kegemaran',
  },
  editItem: 'Sunting perubahan {{title}} yang belum dihantar',
  discardItem: 'Buang perubahan {{title}} yang belum dihantar',
  discardBody: 'Apa yang belum dihantar untuk “{{title}}” akan dipadam daripada peranti ini.',
  refusedToast: '“{{title}}” tidak disimpan. {{reason}}',
  storageFailed:
    'Ini tidak dapat disimpan pada peranti anda. Kosongkan sedikit ruang dan cuba lagi.',
  conflict: {
    body: 'Ini telah diubah pada peranti lain selepas anda mula menyunting. Versi mana yang hendak dikekalkan?',
    keepMine: 'Guna versi saya',
    keepTheirs: 'Kekalkan yang lain',
  },
  restored: {
    body: 'Kami simpan apa yang anda isi sebelum ini.',
    startOver: 'Mula semula',
    confirmTitle: 'Mula semula?',
    confirmBody: 'Apa yang anda isi dan belum simpan akan dipadam.',
  },
}
