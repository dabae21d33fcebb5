import { parseContactAddress } from '@pulang/shared/rules/contact'
import { ROLES, type Role } from '@pulang/shared/rules/roles'
import { Argument, Command } from 'commander'
import { runWithCore } from './run-with-core'

export const grantCommand = new Command('grant')
  .description('set the role of an account, creating the account if needed')
  .argument('<email>', 'an email address or a Malaysian mobile number')
  .addArgument(new Argument('<role>').choices(ROLES))
  .action(async (address: string, role: Role) => {
    const contact = parseContactAddress(address)
    if (!contact) throw new Error(`"${address}" is not an email address or a mobile number`)
    await runWithCore(({ accounts }) => accounts.grantRole(contact, role))
    console.log(`${contact.address} now has the role ${role}`)
  })
