import type { ImportColumn } from '@pulang/shared/rules/imports'
import { createHeaderLookup } from '../tables/cells'

const findDefiniteColumn = createHeaderLookup<ImportColumn>({
  code: `id, ref, ref no, reference, tag, tag no, shelter code, kod, no rujukan, rujukan, no id,
    编号, 編號, 代号`,
  name: 'nama, 名字, 名称, 名稱',
  species: 'spesies, spesis, jenis haiwan, animal type, pet type, 物种, 种类, 種類',
  breed: 'breed 1, baka, 品种, 品種',
  age: `age months, age in months, age years, age in years, estimated age, umur, usia, umur bulan,
    umur tahun, anggaran umur, 年龄, 年齡, 月龄`,
  birthDate: 'date of birth, dob, birthday, born, tarikh lahir, 出生日期, 生日',
  gender: 'sex, jantina, 性别, 性別',
  colours: 'colour, color, colors, warna, 颜色, 顏色, 毛色',
  vaccinated: `vaccination, vaccine, vaccination status, vaccination given date, vaksin, vaksinasi,
    divaksin, divaksinasi, sudah vaksin, status vaksin, 疫苗, 已接种, 已打疫苗`,
  spayed: `neutered, spay, neuter, spayed neutered, sterilised, sterilized, desexed, mandul,
    dimandulkan, sudah mandul, kasi, dikasi, kembiri, 绝育, 絕育, 已绝育, 结扎`,
  state: 'negeri, 州, 州属, 州屬',
  city: 'town, bandar, pekan, 城市, 城镇',
  description:
    'desc, story, bio, about, keterangan, penerangan, deskripsi, cerita, 描述, 简介, 介绍',
  quantity: 'qty, group size, litter size, kuantiti, bilangan, 数量, 數量',
  fee: 'fees, fee rm, adoption fee, yuran, yuran rm, yuran adopsi, bayaran, 领养费, 费用, 費用',
  status: 'adoption status, 状态, 狀態',
  photos: 'photo, photo file, photo files, picture, gambar, foto, 照片',
})

// Vaguer headers, used only when the file has no definite header for the same column.
const findLikelyColumn = createHeaderLookup({
  species: 'type, kind, animal, pet, jenis, haiwan, 动物',
  vaccinated: 'vaccination date, tarikh vaksin',
  spayed: 'neutered date, neuter date, spay date, tarikh mandul',
  city: 'location, area, district, lokasi, kawasan, daerah, 地点, 地区',
  description: 'details, comments, notes, remarks, butiran, catatan, nota, 备注',
  quantity: 'count, jumlah',
  fee: 'price, harga',
})

const SUBJECT_PATTERN = /^(animal|pet|cat|dog)('s)?[ _]?|[ _](haiwan|kucing|anjing)$/i

/** Returns the header, and the header without its subject: "Pet name" also reads as "name". */
function listSpellings(header: string): string[] {
  // In Animal Shelter Manager this is a place inside the shelter, not a town.
  if (header.toUpperCase() === 'ANIMALLOCATION') return []
  return [header, header.replace(SUBJECT_PATTERN, '')]
}

function findDefiniteImportColumn(header: string): ImportColumn | undefined {
  return listSpellings(header).map(findDefiniteColumn).find(Boolean)
}

export function findImportColumn(header: string): ImportColumn | undefined {
  return (
    findDefiniteImportColumn(header) ?? listSpellings(header).map(findLikelyColumn).find(Boolean)
  )
}

/** Returns what each header holds. No two headers are given the same column. */
export function detectColumns(headers: string[]): (ImportColumn | null)[] {
  const definiteColumns = headers.map(findDefiniteImportColumn)
  const columns = headers.map(findImportColumn)
  return columns.map((column, index) => {
    const candidates = definiteColumns.includes(column) ? definiteColumns : columns
    return column && candidates.indexOf(column) === index ? column : null
  })
}
