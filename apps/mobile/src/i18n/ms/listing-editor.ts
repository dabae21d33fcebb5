export const listingEditor = {
  name: 'Nama',
  photos: {
    label: 'Foto',
    emptyHint: 'Hingga {{limit}} keping. Paling cantik dalam cahaya siang, separas mata.',
    editHint: 'Ketik foto untuk mengalih atau membuangnya.',
  },
  description: {
    label: 'Penerangan',
    placeholder: 'Di mana ia dijumpai? Bagaimana perangainya? Rumah bagaimana yang sesuai?',
    shortfall_one: '{{count}} aksara lagi untuk diterbitkan',
    shortfall_other: '{{count}} aksara lagi untuk diterbitkan',
  },
  summary: {
    point: 'Isi penting {{position}}',
    placeholder: 'Contohnya, mesra dengan kanak-kanak',
    add: 'Tambah isi penting',
  },
  location: {
    title: 'Di mana haiwan ini?',
    city: 'Bandar atau kawasan',
    privacy: 'Orang lain hanya nampak bandar dan anggaran jarak, bukan lokasi tepat.',
  },
  aboutTitle: 'Tentang haiwan ini',
  detailsTitle: 'Butiran lain, jika anda tahu',
  age: {
    years: 'Umur (tahun)',
    months: 'dan bulan',
    hint: 'Anggaran pun boleh.',
    notWhole: 'Gunakan nombor bulat, seperti 1 tahun dan 6 bulan',
    tooOld: 'Paling tua {{limit}} tahun',
  },
  breedPlaceholder: 'Contohnya, kacukan',
  coloursHint: 'Hingga {{limit}}. Warna membantu pemilik mengecam haiwan yang hilang.',
  group: {
    label: 'Bilangan haiwan',
    hint: 'Senaraikan anak seperinduk atau pasangan rapat bersama-sama.',
  },
  fee: {
    label: 'Yuran adopsi (RM)',
    hint: 'Biarkan kosong jika tiada.',
    invalid: 'Masukkan jumlah hingga {{limit}}',
  },
  missing: {
    message: 'Masih diperlukan untuk diterbitkan: {{items}}.',
    photo: 'Tambah sekurang-kurangnya satu foto',
    name: 'Beri haiwan ini nama',
    species: 'Pilih jenis haiwan',
    location: 'Pilih negeri',
  },
  saveDraft: 'Simpan draf',
  saveChanges: 'Simpan perubahan',
  publish: 'Terbitkan',
  done: {
    save: '{{name}} telah disimpan',
    publish: '{{name}} kini disenaraikan untuk adopsi',
  },
  notOwner: {
    title: 'Ini bukan iklan anda',
    body: 'Log masuk dengan akaun yang menyenaraikan haiwan ini untuk menyuntingnya.',
  },
}
