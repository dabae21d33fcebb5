import { assistantApi } from '@pulang/shared/contracts/assistant'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { createAdoption, createShowcase, uploadCatPhoto } from '../../builders/assistant'
import { LISTING_DESCRIPTION } from '../../builders/listings'
import { defineIsolatedRow, defineRow, toIdRequest } from '../row'

// Statuses: visitor, stranger, owner, moderator, admin.
export const ASSISTANT_ROWS = [
  defineRow(assistantApi.getQuota, [401, 200, 200, 200, 200]),
  defineIsolatedRow(assistantApi.writeDescription, [401, 200, 200, 200, 200], () => ({
    body: { keywords: 'playful' },
  })),
  defineRow(assistantApi.writeSummary, [401, 200, 200, 200, 200], () => ({
    body: { description: LISTING_DESCRIPTION },
  })),
  defineRow(assistantApi.scoreCuteness, [401, 404, 200, 404, 404], async ({ owner }) => ({
    body: { photoId: (await uploadCatPhoto(owner)).id },
  })),
  defineRow(assistantApi.listCutenessHistory, [401, 200, 200, 200, 200]),
  // Matches only the caller's own results, so another user's id succeeds with no effect.
  defineRow(assistantApi.deleteCutenessResult, [401, 200, 200, 200, 200], ({ photo }) =>
    toIdRequest(photo),
  ),
  defineRow(assistantApi.enhancePhoto, [401, 404, 201, 404, 404], ({ photo }) =>
    toIdRequest(photo, { allowsCrop: false }),
  ),
  defineRow(assistantApi.getOriginalPhoto, [401, 404, 200, 404, 404], ({ photo }) =>
    toIdRequest(photo),
  ),

  defineRow(showcasesApi.listOwnShowcases, [401, 200, 200, 200, 200]),
  defineRow(showcasesApi.getShowcase, [200, 200, 200, 200, 200], ({ showcase }) =>
    toIdRequest(showcase),
  ),
  defineRow(showcasesApi.getShowcase, [404, 404, 200, 404, 404], ({ privateShowcase }) =>
    toIdRequest(privateShowcase),
  ),
  defineRow('GET /share/showcases/:id', [200, 200, 200, 200, 200], ({ showcase }) =>
    toIdRequest(showcase),
  ),
  defineRow('GET /share/showcases/:id', [404, 404, 404, 404, 404], ({ privateShowcase }) =>
    toIdRequest(privateShowcase),
  ),
  defineRow(showcasesApi.createShowcase, [401, 201, 201, 201, 201], () => ({
    body: { name: 'Kaya', species: 'cat' },
  })),
  defineRow(showcasesApi.updateShowcase, [401, 403, 200, 403, 403], ({ showcase }) =>
    toIdRequest(showcase, { name: 'Kopi' }),
  ),
  defineRow(showcasesApi.deleteShowcase, [401, 404, 200, 404, 404], async ({ owner }) =>
    toIdRequest(await createShowcase(owner)),
  ),
  // An offer belongs to the adopter, so `owner` adopts another user's pet.
  defineRow(showcasesApi.getShowcaseOffer, [401, 404, 200, 404, 404], async ({ enquirer, owner }) =>
    toIdRequest(await createAdoption(enquirer, owner)),
  ),
  defineRow(
    showcasesApi.acceptShowcaseOffer,
    [401, 404, 201, 404, 404],
    async ({ enquirer, owner }) => toIdRequest(await createAdoption(enquirer, owner)),
  ),
]
