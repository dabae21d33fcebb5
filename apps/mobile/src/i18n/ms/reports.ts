export const reports = {
  title: 'Hilang & Jumpa',
}

export const reportErrors = {
  TIME_IN_FUTURE: 'Masa itu belum tiba. Pilih masa haiwan itu dilihat.',
  REPORT_NOT_OPEN: 'Laporan ini sudah ditutup.',
  SIGHTING_NEEDS_ACCOUNT: 'Log masuk untuk menghantar maklumat ini.',
}
