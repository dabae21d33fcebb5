import { Command } from 'commander'
import { grantCommand } from './cli/grant-command'
import { importPlacesCommand } from './cli/import-places-command'

const program = new Command('admin')
  .description('Operator commands for Pulang')
  .addCommand(grantCommand)
  .addCommand(importPlacesCommand)

try {
  await program.parseAsync()
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error))
}
