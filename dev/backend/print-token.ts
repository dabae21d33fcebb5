import { parseContactAddress } from '@pulang/shared/rules/contact'
import { API_PORT } from './environment'
import { SignInFlow } from './sign-in-flow'

const serverUrl = `http://localhost:${API_PORT}`
const contact = parseContactAddress(process.argv[2] ?? '')
if (!contact) {
  console.error('Usage: npm run -s dev:token -- EMAIL')
  process.exit(2)
}

try {
  const session = await new SignInFlow(serverUrl, contact.address).completeSignIn(async () => {
    const response = await fetch(`${serverUrl}/dev/outbox.json`)
    const entries = (await response.json()) as { to: string; text?: string }[]
    return entries.findLast((entry) => entry.to === contact.address)?.text
  })
  console.log(session.token)
} catch (error) {
  console.error(`Sign-in at ${serverUrl} failed: ${(error as Error).message}`)
  process.exit(1)
}
