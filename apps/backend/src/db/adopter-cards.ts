import type { AdopterCard } from '@pulang/shared/contracts/adopter-card'
import sql from 'sql-template-tag'
import type { Queryable } from './database'

export function findAdopterCard(
  database: Queryable,
  userId: string,
): Promise<AdopterCard | undefined> {
  return database.queryOptional(
    sql`
      SELECT home, other_pets, experience, will_neuter
      FROM adopter_cards WHERE user_id = ${userId}`,
    { prepared: true },
  )
}

export async function upsertAdopterCard(
  database: Queryable,
  userId: string,
  card: AdopterCard,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO adopter_cards (user_id, home, other_pets, experience, will_neuter)
    VALUES (${userId}, ${card.home}, ${card.otherPets}, ${card.experience}, ${card.willNeuter})
    ON CONFLICT (user_id) DO UPDATE SET
      home = excluded.home, other_pets = excluded.other_pets,
      experience = excluded.experience, will_neuter = excluded.will_neuter`)
}

export async function deleteAdopterCard(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`DELETE FROM adopter_cards WHERE user_id = ${userId}`)
}
