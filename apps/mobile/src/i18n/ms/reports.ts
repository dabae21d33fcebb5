export const reports = {
  map: {
    title: 'Peta',
    zoomIn: 'Zum masuk',
    zoomOut: 'Zum keluar',
    cluster: '{{total}} pin di sini',
    near: 'Berhampiran {{place}}',
    tapHint: 'Ketik peta untuk letak pin',
    locating: 'Mencari lokasi…',
    loadFailed: 'Peta tidak dapat dimuatkan, jadi senarai dipaparkan.',
    chooseTown: 'Pilih bandar',
  },
  species: {
    cat: 'Kucing',
    dog: 'Anjing',
    rabbit: 'Arnab',
    bird: 'Burung',
    other: 'Haiwan',
  },
  headline: {
    lost: '{{species}} hilang',
    found: '{{species}} dijumpai',
  },
  seenAgo: {
    lost: 'Dilihat {{timeAgo}}',
    found: 'Dijumpai {{timeAgo}}',
  },
  badge: {
    lost: 'Hilang',
    found: 'Dijumpai',
    reunited: 'Sudah pulang',
    closed: 'Ditutup',
    hidden: 'Disembunyikan',
  },
  custody: {
    with_finder: 'Bersama penemu',
    roaming: 'Masih berkeliaran',
  },
  start: {
    action: 'Lapor',
    title: 'Apa yang berlaku?',
    lost: 'Haiwan saya hilang',
    found: 'Saya jumpa haiwan',
  },
  home: {
    title: 'Hilang dan dijumpai berdekatan',
    empty:
      'Tiada haiwan hilang atau dijumpai dalam {{radius}}. Kami boleh maklumkan apabila ada laporan.',
  },
  filters: {
    kind: 'Hilang atau dijumpai',
    all: 'Semua',
    radius: 'Jarak',
  },
  list: {
    emptyTitle: 'Tiada laporan dalam {{radius}}',
    emptyBody: 'Haiwan yang takut boleh pergi jauh, dan laporan baharu masuk sepanjang hari.',
    widen: 'Lihat semua dalam {{radius}}',
    showOlder: 'Tunjukkan laporan lama juga',
  },
  mine: {
    title: 'Laporan saya',
    emptyTitle: 'Belum ada laporan',
    emptyBody: 'Jika haiwan anda hilang atau anda menjumpai seekor, laporan siap dalam seminit.',
  },
  detail: {
    time: {
      lost: 'Kali terakhir dilihat',
      found: 'Dijumpai pada',
    },
    place: {
      lost: 'Kali terakhir dilihat di',
      found: 'Dijumpai di',
    },
    custody: 'Sekarang',
    microchip: 'Mikrocip (sulit)',
    approximate: 'Lokasi dibundarkan kepada kira-kira 500\u00A0m demi privasi.',
    author: 'Disiarkan oleh',
    noneYet: 'Belum ada. Kami akan maklumkan.',
    openUntil: 'Dibuka hingga {{date}}',
    alerted_one: '{{count}} jiran dimaklumkan',
    alerted_other: '{{count}} jiran dimaklumkan',
    notAlerted: 'Tiada makluman dihantar: had harian anda sudah dicapai',
    closed: 'Laporan ini sudah ditutup. Hanya anda boleh melihatnya.',
    reunitedTitle: 'Sudah pulang!',
    reunitedAuthor: 'Lega rasanya. Jangan lupa tanggalkan poster dan beritahu jiran anda.',
    reunitedVisitor: 'Haiwan ini sudah kembali kepada keluarganya. Terima kasih kerana membantu.',
    safety: {
      lost: 'Jika ternampak, jangan kejar. Ambil foto dan hantar maklumat dengan segera.',
      found:
        'Haiwan anda? Bawa foto lama atau rekod veterinar, dan jangan bayar sesiapa sebelum melihatnya.',
    },
  },
  chat: {
    lost: 'Mesej pemilik',
    found: 'Mesej penemu',
  },
  outcome: {
    reunited: {
      action: 'Tandakan sudah pulang',
      title: 'Sudah kembali kepada keluarganya?',
      body: 'Laporan akan dikeluarkan daripada peta, dan sesiapa yang mengimbas poster akan melihat berita baik ini.',
      confirm: 'Ya, sudah pulang',
    },
    closed: {
      action: 'Tutup laporan',
      title: 'Tutup laporan ini?',
      body: 'Orang lain tidak akan dapat melihatnya, dan ia tidak boleh dibuka semula.',
      confirm: 'Ya, tutup',
    },
  },
  extend: {
    action: 'Biarkan terbuka {{days}} hari lagi',
    lost: 'Masih hilang',
    found: 'Masih belum dituntut',
    prompt: 'Laporan ini akan ditutup pada {{date}}, kecuali anda melanjutkannya.',
    done: 'Laporan anda kekal dibuka untuk {{days}} hari lagi',
  },
  editor: {
    editTitle: 'Sunting laporan',
    save: 'Simpan laporan',
    notAuthor: 'Hanya orang yang menyiarkan laporan ini boleh menyuntingnya.',
    photos: 'Foto',
    photosHint: 'Hingga {{limit}} foto. Yang pertama untuk poster, jadi tunjukkan seluruh badan.',
    photosError: 'Tambah sekurang-kurangnya satu foto',
    speciesError: 'Pilih jenis haiwan',
    name: {
      lost: 'Nama (pilihan)',
      found: 'Nama pada tag (pilihan)',
    },
    placeSection: 'Tempat dan masa',
    pin: {
      lost: 'Di mana kali terakhir ia dilihat?',
      found: 'Di mana anda menjumpainya?',
    },
    pinHint:
      'Hanya anda melihat pin yang tepat. Orang lain melihatnya dalam lingkungan kira-kira 500\u00A0m.',
    pinError: 'Letakkan pin, atau pilih bandar',
    placeLabel: 'Mercu tanda atau jalan (pilihan)',
    placeLabelHint: 'Semua orang boleh melihatnya, jadi jangan tulis nombor rumah.',
    time: 'Tarikh dan masa',
    timeError: 'Pilih masa yang sudah berlalu',
    custody: {
      label: 'Di mana haiwan itu sekarang?',
      with_finder: 'Bersama saya',
      roaming: 'Masih berkeliaran',
    },
    detailsSection: 'Jika ada masa',
    description: 'Keterangan (pilihan)',
    descriptionExample: 'Saiz, kolar, corak bulu, dan sama ada ia pemalu atau mesra',
    descriptionHint: {
      lost: 'Rahsiakan satu tanda untuk menguji sesiapa yang mendakwa menjumpainya.',
      found: 'Rahsiakan satu tanda untuk menguji sesiapa yang mendakwa sebagai pemilik.',
    },
    microchip: 'Nombor mikrocip (pilihan)',
    microchipHint: {
      lost: 'Untuk padanan sahaja dan tidak dipaparkan. Semak kad vaksinasi.',
      found: 'Untuk padanan sahaja dan tidak dipaparkan. Veterinar boleh mengimbas cip.',
    },
    microchipError: 'Nombor mikrocip mempunyai 9 hingga 15 digit',
  },
  matches: {
    title: 'Padanan yang mungkin',
    total: '{{total}} untuk disemak',
    strongTotal: '{{total}} padanan kuat',
    strong: 'Padanan kuat',
    listing: 'Untuk adopsi',
    intro:
      'Yang paling mungkin di atas. Semak setiap foto kerana rupa haiwan boleh berubah selepas beberapa hari di luar.',
    emptyTitle: 'Belum ada padanan',
    emptyBody:
      'Kami membandingkan setiap laporan baharu berdekatan dan akan maklumkan apabila ada yang sepadan.',
  },
  sightings: {
    title: 'Maklumat saksi',
    report: 'Saya ternampak',
    add: 'Tambah maklumat',
    privacy: 'Hanya orang yang menyiarkan laporan akan melihat maklumat ini.',
    pin: 'Di mana anda ternampak?',
    note: 'Maklumat lain (pilihan)',
    noteExample: 'Ke arah mana ia pergi, atau cara menghubungi anda',
    photo: 'Foto (pilihan)',
    photoLabel: 'Foto daripada saksi',
    signInForPhoto: 'Log masuk untuk tambah foto',
    send: 'Hantar maklumat',
    sent: 'Terima kasih. Maklumat anda sudah dihantar.',
    waiting: 'Terima kasih. Maklumat anda akan dihantar apabila ada isyarat.',
    placeError: 'Letakkan pin, atau nyatakan mercu tanda',
    anonymous: 'Orang awam',
    emptyTitle: 'Belum ada maklumat',
    emptyBody:
      'Sesiapa yang mengimbas poster anda boleh memberitahu di mana mereka ternampak haiwan itu.',
    sharePoster: 'Kongsi poster',
    allowAnonymous: 'Terima maklumat tanpa log masuk',
    allowAnonymousHint: 'Matikan jika anda menerima maklumat palsu atau biadab.',
    removeTitle: 'Padam maklumat ini?',
    removeBody:
      'Ia akan dikeluarkan daripada garis masa dan peta anda. Pengirim tidak dimaklumkan.',
  },
  poster: {
    title: 'Poster dan kad gambar',
    subtitle: 'Untuk dicetak atau kumpulan WhatsApp',
    language: 'Bahasa poster',
    preview: 'Pratonton kad gambar',
    hint: 'Kod QR membuka laporan ini, jadi nombor telefon tidak perlu ditampal di tiang lampu.',
    jpg: 'Kongsi gambar',
    pdf: 'Poster A4',
  },
  alerts: {
    title: 'Makluman kejiranan',
    offer: 'Tahu jika ada haiwan hilang',
    summary: 'Aktif, dalam {{radius}} dari {{city}}',
    intro:
      'Bantu jiran mencari. Kami maklumkan apabila haiwan hilang atau dijumpai di kawasan anda, paling banyak {{limit}} kali sehari.',
    species: 'Maklumkan tentang',
    speciesError: 'Pilih sekurang-kurangnya satu',
    area: 'Kawasan anda',
    areaHint:
      'Kami menyimpannya dalam lingkungan kira-kira 500\u00A0m dan tidak menunjukkannya kepada sesiapa.',
    turnOn: 'Hidupkan makluman',
    turnOff: 'Matikan',
    turnedOn: 'Makluman kejiranan dihidupkan',
    turnedOff: 'Makluman kejiranan dimatikan',
  },
  checklist: {
    title: 'Langkah seterusnya',
    subtitle: 'Senarai semak ringkas',
    published:
      'Laporan anda sudah disiarkan. Kami akan maklumkan setiap maklumat saksi dan padanan kuat.',
    progress: '{{done}} daripada {{total}} selesai',
    viewReport: 'Lihat laporan saya',
    pound: {
      title: 'Hubungi pusat tahanan majlis hari ini',
      body: 'Haiwan yang ditangkap majlis mungkin ditidurkan dalam beberapa hari, walaupun ada pemilik. Pergi sendiri jika boleh.',
      dogBody:
        'Anjing yang ditangkap majlis, berlesen atau tidak, mungkin ditidurkan dalam 1 hingga 3 hari. Pergi sendiri jika boleh.',
    },
    search: {
      title: 'Cari di sekitar rumah',
      body: 'Periksa bawah kereta, longkang dan bumbung. Cuba lagi dengan lampu suluh apabila suasana sunyi.',
    },
    share: {
      title: 'Sebarkan berita',
      body: 'Hantar kad gambar ke kumpulan penduduk. Tampal poster di pondok pengawal dan kedai.',
    },
    vets: {
      title: 'Hubungi veterinar dan pusat perlindungan',
      body: 'Orang ramai sering membawa haiwan yang cedera atau jinak ke klinik terdekat.',
    },
    scams: {
      title: 'Jangan bayar sebelum melihat haiwan anda',
      body: 'Minta foto terbaharu, dan tanya tentang tanda yang tidak ditulis pada poster.',
    },
    scan: {
      title: 'Minta veterinar mengimbas mikrocip',
      body: 'Tambah nombornya pada laporan, dan kami akan menyemaknya dengan haiwan hilang di seluruh Malaysia.',
    },
    ask: {
      title: 'Tanya orang sekeliling',
      body: 'Pengawal, peniaga dan pemberi makan haiwan jalanan selalunya kenal pemiliknya.',
    },
    proof: {
      title: 'Minta bukti sebelum menyerahkannya',
      body: 'Pemilik sebenar ada foto lama atau rekod veterinar, dan tahu tanda yang tidak anda siarkan.',
    },
  },
}

export const reportErrors = {
  TIME_IN_FUTURE: 'Masa itu belum tiba. Pilih masa haiwan itu dilihat.',
  REPORT_NOT_OPEN: 'Laporan ini sudah ditutup.',
  SIGHTING_NEEDS_ACCOUNT: 'Log masuk untuk menghantar maklumat ini.',
}
