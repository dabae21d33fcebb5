export const sync = {
  status: {
    waiting: 'Menunggu dihantar',
    sending: 'Sedang dihantar',
    refused: 'Perlu perhatian',
  },
  kinds: {
    listing: 'Iklan adopsi',
    report: 'Laporan hilang atau jumpa',
    sighting: 'Maklumat saksi',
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
  photosPending: 'Foto masih sedang ditambah. Cuba lagi sebentar.',
  favourite: {
    add: 'Tambah ke kegemaran',
    remove: 'Buang daripada kegemaran',
  },
  banner: {
    waiting: '{{total}} belum dihantar',
    refused_one: '{{count}} item perlu perhatian',
    refused_other: '{{count}} item perlu perhatian',
  },
  unsent: {
    title: 'Belum dihantar',
    body: 'Semua ini selamat dalam peranti ini. Pulang menghantarnya apabila dibuka dan ada talian.',
    sendNow: 'Hantar sekarang',
    emptyTitle: 'Semuanya sudah dihantar',
    emptyBody:
      'Apa yang anda simpan tanpa talian menunggu di sini sehingga anda kembali dalam talian.',
  },
  signOut: {
    title: 'Log keluar dan buang kerja yang belum dihantar?',
    body_one:
      '{{count}} perubahan belum dihantar. Log keluar akan memadamkannya daripada peranti ini.',
    body_other:
      '{{count}} perubahan belum dihantar. Log keluar akan memadamkannya daripada peranti ini.',
    confirm: 'Log keluar juga',
    cancel: 'Kekal log masuk',
  },
}
