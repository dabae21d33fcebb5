import type { ContactAddress } from '@pulang/shared/rules/contact'
import sql from 'sql-template-tag'
import { countRows } from './counts'
import type { Queryable } from './database'

export async function countChallengesSince(
  database: Queryable,
  address: string,
  since: Date,
): Promise<number> {
  return countRows(
    database,
    sql`sign_in_challenges WHERE auth_id = ${address} AND created_at > ${since}`,
  )
}

export async function insertChallenge(
  database: Queryable,
  challenge: ContactAddress & { tokenHash: Buffer; codeHash: Buffer; createdAt: Date },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO sign_in_challenges (token_hash, auth_channel, auth_id, code_hash, created_at)
    VALUES (${challenge.tokenHash}, ${challenge.channel}, ${challenge.address},
      ${challenge.codeHash}, ${challenge.createdAt})`)
}

/**
 * Counts the guess and consumes the challenge if it is correct, in one statement, so concurrent
 * guesses cannot exceed `maxGuessCount`. Returns undefined if the challenge is no longer open.
 */
export function recordGuess(
  database: Queryable,
  guess: { tokenHash: Buffer; codeHash: Buffer; createdAfter: Date; maxGuessCount: number },
): Promise<(ContactAddress & { isCorrect: boolean }) | undefined> {
  return database.queryOptional(sql`
    UPDATE sign_in_challenges
    SET guess_count = guess_count + 1, is_consumed = (code_hash = ${guess.codeHash})
    WHERE token_hash = ${guess.tokenHash} AND NOT is_consumed
      AND guess_count < ${guess.maxGuessCount} AND created_at > ${guess.createdAfter}
    RETURNING auth_channel AS channel, auth_id AS address, is_consumed AS is_correct`)
}

interface Grant {
  userId: string
  codeChallenge: string
  redirectUri: string
  isNewUser: boolean
}

export async function insertAuthorizationCode(
  database: Queryable,
  code: Grant & { codeHash: Buffer; createdAt: Date },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO authorization_codes
      (code_hash, user_id, code_challenge, redirect_uri, is_new_user, created_at)
    VALUES (${code.codeHash}, ${code.userId}, ${code.codeChallenge}, ${code.redirectUri},
      ${code.isNewUser}, ${code.createdAt})`)
}

export function consumeAuthorizationCode(
  database: Queryable,
  codeHash: Buffer,
  createdAfter: Date,
): Promise<Grant | undefined> {
  return database.queryOptional(sql`
    DELETE FROM authorization_codes WHERE code_hash = ${codeHash} AND created_at > ${createdAfter}
    RETURNING user_id, code_challenge, redirect_uri, is_new_user`)
}

export async function deleteSignInRecordsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.execute(sql`DELETE FROM sign_in_challenges WHERE created_at < ${cutoff}`)
  await database.execute(sql`DELETE FROM authorization_codes WHERE created_at < ${cutoff}`)
}
