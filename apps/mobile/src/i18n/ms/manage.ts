export const manage = {
  sections: {
    content: 'Kandungan',
    shop: 'Kedai',
    team: 'Pasukan',
  },
  conflict: {
    title: 'Orang lain telah mengubahnya',
    body: 'Ia diubah selepas anda membukanya. Jika disimpan sekarang, versi anda akan menggantikan versi mereka.',
    overwrite: 'Simpan versi saya',
  },
  guides: {
    title: 'Panduan',
    summary: 'Tulis dan terjemah panduan',
  },
  news: {
    title: 'Berita',
    summary: 'Suapan dan artikel',
  },
  products: {
    title: 'Produk',
    summary: 'Harga, stok dan derma',
  },
  orders: {
    title: 'Pesanan',
    summary: 'Bungkus, hantar dan eksport',
  },
  audit: {
    title: 'Log audit',
    summary: 'Keputusan dan pertukaran peranan',
  },
  places: {
    title: 'Tempat',
    summary: 'Klinik dan kedai haiwan dalam Direktori',
    add: 'Tambah tempat',
    edit: 'Sunting tempat',
    emptyBody: 'Tambah di sini. Pengendali pelayan boleh mengimport seluruh negara sekali gus.',
    type: 'Jenis',
    name: 'Nama',
    phone: 'Telefon',
    phoneHint: 'Pilihan. Pisahkan beberapa nombor dengan garis miring.',
    pin: 'Lokasi',
    coordinates: 'Koordinat',
    coordinatesHint: 'Tetapkan pin di atas, atau tampal daripada aplikasi peta: 3.1412, 101.6865',
    address: 'Alamat',
    city: 'Bandar',
    hoursHint:
      'Pilihan. Contoh: Mo-Fr 09:00-13:00,14:00-18:00; Sa 09:00-13:00; PH off. Tulis 24/7 jika sentiasa buka.',
    delete: 'Padam tempat',
    deleteTitle: 'Padam tempat ini?',
    deleteBody:
      'Ia akan dikeluarkan daripada Direktori, dan import seterusnya tidak akan mengembalikannya.',
  },
  roles: {
    title: 'Peranan',
    summary: 'Pentadbir dan moderator',
    address: 'E-mel atau nombor telefon bimbit',
    addressHint: 'Yang mereka gunakan untuk log masuk ke Pulang.',
    role: 'Peranan',
    add: 'Tambah ke pasukan',
    addTitle: 'Tambah ahli pasukan',
    added: '{{name}} kini dalam pasukan',
    confirmTitle: 'Tukar peranan {{name}}?',
    names: {
      member: 'Ahli',
      moderator: 'Moderator',
      admin: 'Pentadbir',
    },
    descriptions: {
      member: 'Ahli mengekalkan akaun, tetapi tidak lagi boleh menyemak atau mengurus.',
      moderator:
        'Moderator menyemak siaran yang diadukan, dan boleh menyembunyikan atau memulihkannya.',
      admin:
        'Pentadbir menyemak siaran dan boleh mengubah semua perkara dalam Urus, termasuk peranan.',
    },
    actions: {
      member: 'Keluarkan daripada pasukan',
      moderator: 'Jadikan moderator',
      admin: 'Jadikan pentadbir',
    },
  },
}
