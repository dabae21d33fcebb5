export const reports = {
  map: {
    title: 'Peta',
    zoomIn: 'Zum masuk',
    zoomOut: 'Zum keluar',
    cluster: '{{total}} pin di sini',
    near: 'Berhampiran {{place}}',
    tapHint: 'Ketik peta untuk alih pin',
    locating: 'Mencari lokasi…',
    chooseTown: 'Pilih bandar',
  },
}

export const reportErrors = {
  TIME_IN_FUTURE: 'Masa itu belum tiba. Pilih masa haiwan itu dilihat.',
  REPORT_NOT_OPEN: 'Laporan ini sudah ditutup.',
  SIGHTING_NEEDS_ACCOUNT: 'Log masuk untuk menghantar maklumat ini.',
}
