export const imports = {}

export const importErrors = {
  TABLE_TOO_LARGE:
    'Buku kerja ini terlalu besar untuk dibuka. Salin senarai haiwan ke fail baharu dan cuba lagi.',
  TABLE_TOO_MANY_ROWS:
    'Satu fail boleh memuatkan sehingga 5,000 haiwan. Pecahkan fail dan import setiap bahagian.',
  TABLE_UNREADABLE:
    'Fail ini tidak dapat dibaca. Simpan sebagai CSV atau .xlsx, tanpa kata laluan.',
  TABLE_EMPTY: 'Tiada haiwan di bawah nama lajur dalam fail ini.',
  TABLE_MISPLACED_QUOTE:
    'Ada tanda petik (") yang dibuka tetapi tidak ditutup. Betulkan dan cuba lagi.',
  TABLE_COLUMNS_MISSING: 'Pilih lajur yang mengandungi nama atau kod.',
}
