import type { AdopterCard } from '@pulang/shared/contracts/adopter-card'
import { deleteAdopterCard, findAdopterCard, upsertAdopterCard } from '../db/adopter-cards'
import type { Actor, Context } from './context'

export class AdopterCardService {
  constructor(private readonly context: Context) {}

  async getCard(actor: Actor): Promise<AdopterCard | null> {
    return (await findAdopterCard(this.context.database, actor.id)) ?? null
  }

  saveCard(actor: Actor, card: AdopterCard): Promise<void> {
    const otherPets = [...new Set(card.otherPets)]
    return upsertAdopterCard(this.context.database, actor.id, { ...card, otherPets })
  }

  deleteCard(actor: Actor): Promise<void> {
    return deleteAdopterCard(this.context.database, actor.id)
  }
}
