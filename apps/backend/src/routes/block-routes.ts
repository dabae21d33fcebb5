import { blocksApi } from '@pulang/shared/contracts/blocks'
import type { BlockService } from '../services/block-service'
import { defineRoute, type Route } from './route'

export function createBlockRoutes(blocks: BlockService): Route[] {
  return [
    defineRoute(blocksApi.listBlockedUsers, ({ actor, query }) =>
      blocks.listBlockedUsers(actor, query),
    ),
    defineRoute(blocksApi.blockUser, ({ actor, body }) => blocks.blockUser(actor, body.userId)),
    defineRoute(blocksApi.unblockUser, ({ actor, params }) =>
      blocks.unblockUser(actor, params.userId),
    ),
  ]
}
