import { buildRequestPath } from '@pulang/shared/contracts/endpoint'
import { reportsApi, type PublicReport } from '@pulang/shared/contracts/reports'
import { sightingsApi } from '@pulang/shared/contracts/sightings'
import type { Locale } from '@pulang/shared/rules/locale'
import { Router, type Request } from 'express'
import { translateReportPage } from '../i18n/report-page'
import { ApiError, parseInput } from '../lib/api-error'
import { buildReportPath } from '../lib/app-paths'
import { SHARE_PREFIX } from '../lib/links'
import {
  formatReportPlace,
  formatReportTime,
  formatReportTitle,
  listReportFacts,
} from '../lib/reports/report-text'
import { parseForm } from '../middleware/parse-body'
import { createRateLimiter } from '../middleware/rate-limit'
import type { Context } from '../services/context'
import type { ReportSearchService } from '../services/report-search-service'
import type { SightingService } from '../services/sighting-service'
import { html } from './html'
import { getPageLocale, renderIllustration, sendPage, type PageContent } from './layout'
import { buildSharePage, renderTags, requirePageId } from './share'
import {
  buildInitialFormValues,
  FORM_PROBLEMS,
  parseSightingForm,
  renderSightingForm,
  sightingFormSchema,
  type SightingFormState,
} from './sighting-form'

const PAGE_PATH = `${SHARE_PREFIX}${buildReportPath(':id')}`

function buildReportPage(
  publicUrl: string,
  locale: Locale,
  report: PublicReport,
  form: SightingFormState,
): PageContent {
  const { id, description, author } = report
  const isOpen = report.status === 'open'
  const hasForm = isOpen && report.allowsAnonymousSightings && report.custody !== 'with_finder'
  const title = formatReportTitle(locale, report)
  const place = formatReportPlace(report)
  const time = formatReportTime(locale, report)
  const posterPath = buildRequestPath(reportsApi.downloadPoster, {
    params: { id },
    query: { locale },
  })
  const translate = (key: Parameters<typeof translateReportPage>[1]): string =>
    translateReportPage(locale, key, { name: author.displayName })

  return buildSharePage({
    publicUrl,
    locale,
    appPath: buildReportPath(id),
    title: isOpen ? title : `${translate('reunited')} · ${report.petName ?? title}`,
    description: isOpen ? `${place}. ${time}. ${description}` : translate('reunitedBody'),
    photos: report.photos,
    summary: html`
      ${!isOpen && html`<p>${translate('reunitedBody')}</p>`}
      <p><strong>${place}</strong><br /><span class="secondary">${time}</span></p>
      ${renderTags(listReportFacts(locale, report))}
      <p class="user-text">${description}</p>
      <p class="secondary">${translate('postedBy')}</p>
      ${hasForm && renderSightingForm(locale, author.displayName, form)}
      ${isOpen && html`<h2>${translate('contactTitle')}</h2>`}
    `,
    details:
      isOpen &&
      html`<a class="button outline" rel="nofollow" href=${posterPath}>${translate('poster')}</a>`,
  })
}

function buildConfirmationPage(locale: Locale, { author }: PublicReport): PageContent {
  const title = translateReportPage(locale, 'sentTitle')
  const body = html`
    ${renderIllustration('inbox')}
    <h1>${title}</h1>
    <p>${translateReportPage(locale, 'sentBody', { name: author.displayName })}</p>
    <a class="button" href="?locale=${locale}">${translateReportPage(locale, 'back')}</a>
  `
  return { title, body }
}

/** The page that a poster's QR code opens, where anyone can add a sighting. */
export function createReportPage(
  { settings, clock }: Context,
  search: ReportSearchService,
  sightings: SightingService,
): Router {
  const router = Router()
  const rateLimiter = createRateLimiter(settings, sightingsApi.createSighting.rateLimit)
  const loadReport = (request: Request): Promise<PublicReport> =>
    search.getReport(undefined, requirePageId(request))

  router.get(PAGE_PATH, async (request, response) => {
    const report = await loadReport(request)
    const form = { values: buildInitialFormValues(clock.now()) }
    sendPage(response, buildReportPage(settings.PUBLIC_URL, getPageLocale(request), report, form))
  })

  router.post(PAGE_PATH, rateLimiter, parseForm, async (request, response) => {
    const report = await loadReport(request)
    const locale = getPageLocale(request)
    const values = parseInput(sightingFormSchema, request.body)
    try {
      await sightings.createSighting(undefined, report.id, parseSightingForm(values))
      sendPage(response, buildConfirmationPage(locale, report))
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      const problem = FORM_PROBLEMS.find((code) => code === error.code)
      if (!problem) throw error
      const page = buildReportPage(settings.PUBLIC_URL, locale, report, { values, problem })
      sendPage(response.status(error.status), page)
    }
  })
  return router
}
