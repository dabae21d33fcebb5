import type { Showcase } from '@pulang/shared/contracts/showcases'
import type { Locale } from '@pulang/shared/rules/locale'
import { Router } from 'express'
import { translateAssistant } from '../i18n/assistant'
import { translatePet } from '../i18n/pets'
import { buildShowcasePath } from '../lib/app-paths'
import { SHARE_PREFIX } from '../lib/links'
import { formatLongDate } from '../lib/malaysia-date'
import type { ShowcaseService } from '../services/showcase-service'
import { html } from './html'
import { getPageLocale, sendPage } from './layout'
import { buildSharePage, renderTags, requirePageId } from './share'

function listFacts(locale: Locale, showcase: Showcase): (string | false | null)[] {
  const { species, breed, gender, colours, birthday } = showcase
  return [
    translatePet(locale, `species.${species}`),
    breed,
    gender !== 'unknown' && translatePet(locale, `gender.${gender}`),
    ...colours.map((colour) => translatePet(locale, `colour.${colour}`)),
    birthday &&
      translateAssistant(locale, 'showcase.birthday', { date: formatLongDate(locale, birthday) }),
  ]
}

export function createShowcasePage(publicUrl: string, showcases: ShowcaseService): Router {
  return Router().get(`${SHARE_PREFIX}/showcases/:id`, async (request, response) => {
    const showcaseId = requirePageId(request)
    const showcase = await showcases.getShowcase(undefined, showcaseId)
    const locale = getPageLocale(request)
    const facts = listFacts(locale, showcase)

    const page = buildSharePage({
      publicUrl,
      locale,
      appPath: buildShowcasePath(showcase.id),
      title: translateAssistant(locale, 'showcase.title', { name: showcase.name }),
      description: showcase.story || facts.filter(Boolean).join(' · '),
      photos: showcase.photos,
      summary: html`${renderTags(facts)}
        <p class="user-text">${showcase.story}</p>`,
    })
    // The owner shares the link with people they choose; it is not meant to be found by search.
    response.setHeader('X-Robots-Tag', 'noindex')
    sendPage(response, page)
  })
}
