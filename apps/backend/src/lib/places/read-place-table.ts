import { OSM_SOURCE_PREFIX, type KnownService, type PlaceType } from '@pulang/shared/rules/places'
import { createHeaderLookup, hasExtraCells, isBlankCell, normalizeNumber } from '../tables/cells'
import { readTable } from '../tables/read-table'
import { createAliasLookup, splitIntoWords } from '../words'
import { buildEntryLabel, buildSourceEntry, type SourceEntry } from './source-entry'

const COLUMN_ALIASES = {
  sourceRef: 'ref, reference, id, osm id, code, kod, rujukan',
  type: 'category, kind, jenis, kategori, 类型',
  name: 'nama, clinic name, business name, nama klinik, nama premis, 名称',
  address: 'full address, alamat, 地址',
  city: 'town, bandar, 城市',
  state: 'negeri, 州, 州属',
  lat: 'latitude, latitud, 纬度',
  lng: 'lon, long, longitude, longitud, 经度',
  coordinates: 'gps, lat lng, lat long, koordinat, 坐标',
  phone: 'tel, telephone, phone no, phone number, telefon, no tel, no telefon, 电话',
  hours: 'opening hours, business hours, waktu, waktu operasi, 营业时间',
  services: 'service, perkhidmatan, 服务',
}
type Column = keyof typeof COLUMN_ALIASES

const findColumn = createHeaderLookup(COLUMN_ALIASES)

const findPlaceType = createAliasLookup<PlaceType>({
  vet: `vets, veterinary, veterinarian, vet clinic, veterinary clinic, clinic, animal hospital,
    klinik, klinik haiwan, veterinar, klinik veterinar, 兽医, 兽医诊所`,
  store: 'stores, shop, pet, pet store, pet shop, kedai, kedai haiwan, 宠物店',
})

const findService = createAliasLookup<KnownService>({
  emergency: 'emergencies, kecemasan, 急诊',
  vaccination: 'vaccinations, vaccine, vaccines, vaksin, vaksinasi, 疫苗',
  neutering: 'neuter, spay, spaying, mandul, pemandulan, 绝育',
  surgery: 'pembedahan, 手术',
  dental: 'dentistry, pergigian, 牙科',
  exotic_pets: 'exotic, exotics, haiwan eksotik',
  house_calls: 'house call, home visit, home visits, 上门',
  boarding: 'pet hotel, penginapan, 寄养',
  grooming: 'dandanan, 美容',
  supplies: 'pet supplies, bekalan, 用品',
  delivery: 'penghantaran, 送货',
})

const DEGREES_PATTERN =
  /^[NE+]? ?(-?\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?(?:° ?(?:([\d.]+) ?['′’] ?(?:([\d.]+) ?(?:["”]|′′))?)?)? ?[NE]?$/i

/** Parses 3.1412, 3,1412, 3.1412° N or 3°8'28.3"N. Returns NaN for other text. */
function parseDegrees(text: string): number {
  const [, degrees, minutes = 0, seconds = 0] =
    DEGREES_PATTERN.exec(text.normalize('NFKC').replace(',', '.')) ?? []
  return Number((Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(7))
}

// A spreadsheet that treats a phone number as a number drops its leading zero or plus sign.
function restorePhonePrefix(phone: string): string {
  if (/^60\d{8,10}$/.test(phone)) return `+${phone}`
  return /^(?!1[38]00\d{6}$)[1-9]\d{7,9}$/.test(phone) ? `0${phone}` : phone
}

function parseServices(text: string): string[] {
  const names = text.split(/[,;|、，]/).map((name) => name.trim())
  return [...new Set(names.filter(Boolean).map((name) => findService(name) ?? name))]
}

function readRow(
  label: string,
  getCell: (column: Column) => string,
  defaultType: PlaceType | undefined,
): SourceEntry {
  const [latText = '', lngText = ''] = getCell('lat')
    ? [getCell('lat'), getCell('lng')]
    : getCell('coordinates').split(/[,;]? +|[,;](?=\d+\.)/)
  if (!latText || !lngText) return { label, skipReason: 'no coordinates' }
  const [lat, lng] = [parseDegrees(latText), parseDegrees(lngText)]
  if (!Number.isFinite(lat + lng)) {
    return { label, skipReason: `coordinates "${latText}", "${lngText}" are not degrees` }
  }
  const type = getCell('type') ? findPlaceType(getCell('type')) : defaultType
  if (!type) return { label, skipReason: `type "${getCell('type')}" is not vet or store` }

  const name = getCell('name')
  const givenRef = normalizeNumber(getCell('sourceRef')).replace(
    /^(?=(node|way|relation)\/\d+$)/,
    OSM_SOURCE_PREFIX,
  )
  // Three decimals (about 100 m) tell branches apart, yet survive most rounding by a spreadsheet.
  const derivedRef = `csv:${splitIntoWords(name).join('-')}@${lat.toFixed(3)},${lng.toFixed(3)}`
  return buildSourceEntry(label, {
    sourceRef: givenRef || derivedRef,
    type,
    name,
    lat,
    lng,
    address: getCell('address'),
    city: getCell('city'),
    state: getCell('state'),
    phone: restorePhonePrefix(getCell('phone').replace(/\.0$/, '')),
    hours: getCell('hours'),
    services: parseServices(getCell('services')),
  })
}

/** Reads CSV or .xlsx. `defaultType` applies to rows that have no type. */
export async function readPlaceTable(
  content: Buffer,
  defaultType: PlaceType | undefined,
): Promise<SourceEntry[]> {
  const { headers, rows } = await readTable(content, { findColumn })
  const columns = headers.map(findColumn)
  const requiredColumns: Column[] = [
    'name',
    ...(defaultType ? [] : (['type'] as const)),
    ...(columns.includes('coordinates') ? [] : (['lat', 'lng'] as const)),
  ]
  const missingColumns = requiredColumns.filter((column) => !columns.includes(column))
  if (missingColumns.length > 0) {
    const hint = missingColumns.includes('type') ? ' Use --type if all rows have one type.' : ''
    throw new Error(
      `The file has no column for ${missingColumns.join(', ')}. Its columns are: ${headers.join(', ')}.${hint}`,
    )
  }

  return rows.map((row) => {
    const getCell = (column: Column): string => {
      const cell = row.cells[columns.indexOf(column)] ?? ''
      const lines = cell.split('\n').map((line) => line.trim().replace(/[,;]$/, ''))
      const text = lines.filter(Boolean).join(column === 'hours' ? '; ' : ', ')
      return isBlankCell(cell) ? '' : text.replace(/\s+/g, ' ')
    }
    const label = buildEntryLabel(`row ${row.rowNumber}`, getCell('name'))
    return hasExtraCells(row, headers)
      ? { label, skipReason: 'more cells than columns; quote any text that contains the separator' }
      : readRow(label, getCell, defaultType)
  })
}
