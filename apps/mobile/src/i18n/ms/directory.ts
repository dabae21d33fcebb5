export const directory = {
  search: 'Cari klinik atau kedai',
  call: 'Telefon',
  directions: 'Arah',
  nearestTo: 'Terdekat dengan',
  emptyTitle: 'Belum ada tempat disenaraikan',
  emptyBody: 'Klinik haiwan dan kedai haiwan akan muncul di sini apabila ditambah.',
  noMatchTitle: 'Tiada tempat yang sepadan',
  noMatchBody: 'Cuba nama lain, atau kurangkan penapis.',
  osmCredit: 'Termasuk data © penyumbang OpenStreetMap',
  correctOnOsm: 'Betulkan di OpenStreetMap',
  servicesTitle: 'Perkhidmatan',
  types: {
    vet: 'Klinik haiwan',
    store: 'Kedai haiwan',
  },
  filters: {
    vet: 'Klinik',
    store: 'Kedai',
    openNow: 'Buka sekarang',
    allStates: 'Semua negeri',
  },
  status: {
    open: 'Buka',
    closed: 'Tutup',
    unknown: 'Waktu tidak diketahui',
  },
  hours: {
    title: 'Waktu operasi',
    today: 'Hari ini',
    allDay: '24 jam',
    opensAt: 'Buka {{time}}',
    closesAt: 'Hingga {{time}}',
    callFirst: 'Telefon dahulu',
    uncertainPeriod: '{{period}} (telefon dahulu)',
    holidayNote:
      'Waktu Malaysia. Waktu operasi boleh berubah sekitar cuti umum, jadi telefon sebelum pergi.',
    notListed: 'Waktu operasi tidak disenaraikan. Semak sebelum pergi.',
    asListed: 'Disenaraikan sebagai “{{hours}}”. Semak sebelum pergi.',
  },
  nearestVet: {
    title: 'Klinik buka terdekat',
    searchMaps: 'Cari dalam aplikasi peta',
    callAhead: 'Telefon sebelum bertolak supaya mereka boleh bersedia.',
    noneOpen:
      'Tiada klinik yang diketahui buka sekarang. Telefon yang terdekat: ada yang menjawab di luar waktu operasi.',
    possiblyOpen: 'Berdekatan, mungkin buka',
    alsoOpen: 'Turut buka sekarang',
    closedNow: 'Berdekatan, tetapi tutup sekarang',
    emptyTitle: 'Belum ada klinik disenaraikan',
    emptyBody: 'Jika kecemasan, cari “klinik haiwan” dalam aplikasi peta anda dan telefon dahulu.',
  },
  services: {
    emergency: 'Kecemasan',
    vaccination: 'Vaksinasi',
    neutering: 'Pemandulan',
    surgery: 'Pembedahan',
    dental: 'Rawatan gigi',
    exotic_pets: 'Haiwan eksotik',
    house_calls: 'Rawatan di rumah',
    boarding: 'Penginapan',
    grooming: 'Dandanan',
    supplies: 'Makanan dan keperluan',
    delivery: 'Penghantaran',
  },
}

export const directoryErrors = {
  ACCOUNT_NOT_FOUND:
    'Tiada sesiapa pernah log masuk dengan alamat ini. Minta mereka log masuk sekali dahulu.',
  LAST_ADMIN: 'Pulang memerlukan sekurang-kurangnya seorang pentadbir. Lantik orang lain dahulu.',
  HOURS_UNREADABLE:
    'Waktu ini tidak dapat dibaca. Gunakan format 24 jam, seperti Mo-Fr 09:00-18:00.',
}
