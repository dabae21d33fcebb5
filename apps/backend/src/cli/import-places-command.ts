import { readFile } from 'node:fs/promises'
import { PLACE_TYPES } from '@pulang/shared/rules/places'
import { Command, Option } from 'commander'
import { toPlaceFields } from '../lib/places/place-record'
import {
  PlaceImportService,
  type PlaceImportOptions,
  type PlaceImportOutcome,
} from '../services/place-import-service'
import { runWithCore } from './run-with-core'

type CommandOptions = PlaceImportOptions & { verbose?: boolean }

function formatOutcome(outcome: PlaceImportOutcome, { verbose }: CommandOptions): string[] {
  if (outcome.action === 'skipped') return [`Skipped ${outcome.label}: ${outcome.skipReason}`]
  const { label, action, record, warnings } = outcome
  return [
    ...(verbose ? [`${action} ${record.sourceRef} ${JSON.stringify(toPlaceFields(record))}`] : []),
    ...warnings.map((warning) => `Warning for ${label}: ${warning}`),
  ]
}

function formatSummary(outcomes: PlaceImportOutcome[], { dryRun }: CommandOptions): string {
  const counts = ['created', 'updated', 'unchanged', 'skipped'].map(
    (action) => `${outcomes.filter((outcome) => outcome.action === action).length} ${action}`,
  )
  return `${counts.join(', ')}${dryRun ? ' (dry run: nothing was saved)' : ''}`
}

export const importPlacesCommand = new Command('import-places')
  .description('add or update vets and pet stores, matched by sourceRef')
  .argument('<file>', 'Overpass JSON, CSV or .xlsx')
  .addOption(new Option('--type <type>', 'the type of rows that have none').choices(PLACE_TYPES))
  .option('--overwrite-edits', 'also replace places that were edited or deleted in Manage')
  .option('--dry-run', 'report what would change without saving')
  .option('--verbose', 'print each place as it was read')
  .action(async (filePath: string, options: CommandOptions) => {
    const content = await readFile(filePath)
    await runWithCore(async ({ context }) => {
      const outcomes = await new PlaceImportService(context).importPlaces(content, options)
      const lines = outcomes.flatMap((outcome) => formatOutcome(outcome, options))
      // The file's text must not reach the terminal as control sequences.
      for (const line of lines) console.log(line.replace(/\p{Cc}/gu, ' '))
      console.log(formatSummary(outcomes, options))
    })
  })
