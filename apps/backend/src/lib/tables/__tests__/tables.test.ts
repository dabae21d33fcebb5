import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import writeExcelFile from 'write-excel-file/node'
import { createHeaderLookup } from '../cells'
import { readTable } from '../read-table'
import { unescapeFormula, writeCsv } from '../write-csv'

const findColumn = createHeaderLookup({ name: '', story: '' })
const CLEAN_CSV = 'Name,Story\nOyen,"Calm, found at a café"\nTam,Shy\n'
const EXPECTED_CELLS = [
  ['Oyen', 'Calm, found at a café'],
  ['Tam', 'Shy'],
]

async function readCells(content: string | Uint8Array, sheetName?: string) {
  const { rows } = await readTable(Buffer.from(content), { findColumn, sheetName })
  return rows.map(({ cells }) => cells)
}

describe('readTable', () => {
  test.each([
    ['semicolons', 'Name;Story\nOyen;Calm, found at a café\nTam;Shy'],
    ['tabs', 'Name\tStory\nOyen\tCalm, found at a café\nTam\tShy'],
    ['a sep= line', `sep=,\n${CLEAN_CSV}`],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n').replace('"\n', '"\r')],
    ['a title', `Cats, dogs, and others\n\n${CLEAN_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,\n  \n')],
    ['spaces after separators', 'Name, Story\nOyen, "Calm, found at a café"\nTam, Shy'],
    ['a repeated header', CLEAN_CSV.replace('Tam', 'Name,Story\nTam')],
    ['a row of units', CLEAN_CSV.replace('Oyen', '-,(RM)\nOyen')],
    ['a rule and a total', `${CLEAN_CSV}-----\nTotal,2`],
    ['invisible characters', CLEAN_CSV.replace('at a', 'at\u00A0a').replace('Tam', 'Tam\u200B\0')],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['UTF-16', iconv.encode(CLEAN_CSV, 'utf-16')],
  ])('a file with %s reads like a clean one', async (_variant, content) => {
    expect(await readCells(content)).toEqual(EXPECTED_CELLS)
  })

  test('a GBK file with little Chinese text is decoded', async () => {
    expect(await readCells(iconv.encode('Name,Story\n小花,Shy', 'gbk'))).toEqual([['小花', 'Shy']])
  })

  test('row numbers count title rows and empty rows', async () => {
    const { rows } = await readTable(Buffer.from('Cats\n\nName,Story\n\nTam,Shy'), { findColumn })
    expect(rows).toMatchObject([{ rowNumber: 5 }])
  })

  test('an unclosed quote is refused with its row number', async () => {
    await expect(readCells('Name,Story\nOyen,"Calm\nTam,Shy')).rejects.toMatchObject({
      code: 'TABLE_MISPLACED_QUOTE',
      fields: { row: '2' },
    })
  })

  test.each([
    ['an empty file', '', 'TABLE_EMPTY'],
    ['a header alone', 'Name,Story', 'TABLE_EMPTY'],
    ['a PDF', '%PDF-1.7\n1 0 obj', 'TABLE_UNREADABLE'],
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 'TABLE_UNREADABLE'],
    ['a truncated workbook', 'PK\x03\x04abc', 'TABLE_UNREADABLE'],
    ['a zip of other files', zipSync({ 'a.xml': new Uint8Array(1) }), 'TABLE_UNREADABLE'],
  ])('%s is refused', async (_variant, content, code) => {
    await expect(readCells(content)).rejects.toMatchObject({ code })
  })

  test('a workbook over the decompressed limit is refused', async () => {
    const archive = zipSync({ 'xl/sheet.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 0 })
    await expect(readCells(archive)).rejects.toMatchObject({ code: 'TABLE_TOO_LARGE' })
  })

  test.each([
    [undefined, [['7', '2026-02-03']]],
    ['Notes', [['Buy litter']]],
  ])('sheetName %s selects its worksheet', async (sheetName, expected) => {
    const date = { value: new Date('2026-02-03'), format: 'dd/mm/yyyy' }
    const workbook = await writeExcelFile([
      { sheet: 'Notes', data: [['To do'], ['Buy litter']] },
      {
        sheet: 'Cats',
        data: [
          ['Name', 'Story'],
          [7, date],
        ],
      },
    ]).toBuffer()
    expect(await readCells(workbook, sheetName)).toEqual(expected)
  })

  test("a workbook's error cell is read as its text", async () => {
    const entries = unzipSync(await writeExcelFile([['Name'], [7]]).toBuffer())
    const sheetPath = 'xl/worksheets/sheet1.xml'
    const errorCell = '<c r="A2" t="e"><v>#DIV/0!</v></c>'
    entries[sheetPath] = strToU8(
      strFromU8(entries[sheetPath]).replace(/<c r="A2".*?<\/c>/, errorCell),
    )
    expect(await readCells(zipSync(entries))).toEqual([['#DIV/0!']])
  })
})

describe('writeCsv', () => {
  const riskyText = fc.string({ unit: fc.constantFrom(...`=+-@'" \t\n,;a1`) })
  const writeCell = (text: string) =>
    Papa.parse<string[]>(writeCsv(['a', 'b'], [[text, 1]]).toString(), { delimiter: ',' })
      .data[1][0]

  test('no text becomes a formula', () => {
    fc.assert(fc.property(riskyText, (text) => !/^\s*[=+\-@]/.test(writeCell(text))))
  })

  test('unescapeFormula restores any text', () => {
    fc.assert(fc.property(riskyText, (text) => unescapeFormula(writeCell(text)) === text))
  })
})
