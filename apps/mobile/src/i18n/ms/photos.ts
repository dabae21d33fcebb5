export const photos = {
  photo: 'Foto',
  addOne: 'Tambah foto',
  addMany: 'Tambah foto',
  library: 'Pilih dari galeri',
  camera: 'Ambil foto',
  cover: 'Utama',
  makeCover: 'Jadikan foto utama',
  moveEarlier: 'Alih ke depan',
  moveLater: 'Alih ke belakang',
  remove: 'Buang foto',
  uploading: 'Memuat naik foto',
  retry: 'Cuba muat naik lagi',
  uploadInterrupted:
    'Ada foto yang gagal dimuat naik. Ia disimpan dan akan dihantar apabila anda menyimpan.',
  tooMany: 'Hanya ada ruang untuk {{limit}} lagi.',
  importFailed:
    '{{name}} tidak dapat ditambah. Gunakan foto JPEG, PNG atau HEIC, dan pastikan storan tidak penuh.',
  cameraUnavailable: 'Kamera tidak dapat dibuka. Pilih foto dari galeri anda.',
}
