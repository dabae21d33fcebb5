import { accountApi } from '@pulang/shared/contracts/account'
import { buildRequest } from '@/lib/queued-write'
import { RequestError } from '@/lib/request-error'
import { erasePrivateData } from '@/store/private-store'
import { useAccountStore, useSessionStore } from '@/store/session-store'
import { useUploadStore } from '@/store/upload-store'
import { requestEnvelope } from './api-client'
import { deleteUnreferencedPhotos } from './photos/local-photos'
import { prunePhotoCache } from './photos/photo-cache'
import { endSession } from './session'
import { readToken, writeToken } from './token-store'

async function readSignedOutTokens(): Promise<string[]> {
  return JSON.parse((await readToken('signed-out-tokens')) ?? '[]') as string[]
}

async function updateSignedOutTokens(update: (tokens: string[]) => string[]): Promise<void> {
  const tokens = update(await readSignedOutTokens())
  await writeToken(tokens.length > 0 ? JSON.stringify(tokens) : null, 'signed-out-tokens')
}

/** Revokes the tokens of earlier sign-outs. One that cannot be sent is kept for the next call. */
export async function revokeSignedOutTokens(): Promise<void> {
  for (const token of await readSignedOutTokens()) {
    try {
      await requestEnvelope(buildRequest(accountApi.deleteSession, {}), token)
    } catch (error) {
      if (error instanceof RequestError && error.isTransient) return
    }
    await updateSignedOutTokens((tokens) => tokens.filter((other) => other !== token))
  }
}

/** Ends the session and erases the account's data from this device. It needs no network. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState()
  const { user } = useAccountStore.getState()
  if (token) await updateSignedOutTokens((tokens) => [...tokens, token])
  await endSession()
  if (user) await erasePrivateData(user.id)
  void revokeSignedOutTokens()
  useUploadStore.setState({}, true)
  prunePhotoCache(0)
  await deleteUnreferencedPhotos()
}
