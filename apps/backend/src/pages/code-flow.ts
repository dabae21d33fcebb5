import { createTextSchema } from '@pulang/shared/contracts/fields'
import type { ContactAddress } from '@pulang/shared/rules/contact'
import type { Request, Response } from 'express'
import { z } from 'zod'
import { translateSignIn } from '../i18n/sign-in'
import { parseInput } from '../lib/api-error'
import type { SignInProblem, SignInService } from '../services/sign-in-service'
import { renderAddressForm, renderCodeForm } from './code-forms'
import type { Markup } from './html'
import { getPageLocale, sendPage, type PageContent } from './layout'

export const CODE_FLOW_RATE_LIMIT = { requestCount: 60, windowSeconds: 600 }

const PROBLEM_STATUSES: Partial<Record<SignInProblem, number>> = {
  tooManyCodes: 429,
  deliveryFailed: 503,
}

const formSchema = z.object({
  address: createTextSchema(0, 254),
  challenge: createTextSchema(0, 100).optional(),
  code: createTextSchema(0, 50).default(''),
})

interface CodeFlowContent {
  buildAddressPage: (addressForm: Markup) => PageContent
  /** Focusing the address field scrolls a phone past any text above it. */
  hasAutofocus: boolean
  /** Submits the code, so it names the action that follows. */
  submitButton: Markup
}

/**
 * Runs one step of "enter an address, then its code". Returns the contact once it is verified;
 * until then it sends the next form and returns undefined.
 */
export async function advanceCodeFlow(
  signIn: SignInService,
  request: Request,
  response: Response,
  { buildAddressPage, hasAutofocus, submitButton }: CodeFlowContent,
): Promise<ContactAddress | undefined> {
  const locale = getPageLocale(request)

  function sendForm(address: string, challengeToken?: string, problem?: SignInProblem): undefined {
    const state = { locale, address, errorText: problem && translateSignIn(locale, problem) }
    const page = challengeToken
      ? {
          title: translateSignIn(locale, 'codeTitle'),
          body: renderCodeForm(state, challengeToken, submitButton),
        }
      : buildAddressPage(renderAddressForm(state, hasAutofocus))
    if (problem) response.status(PROBLEM_STATUSES[problem] ?? 400)
    sendPage(response, page)
  }

  if (request.method !== 'POST') return sendForm('')
  const { address, challenge, code } = parseInput(formSchema, request.body)

  if (!challenge) {
    const delivery = await signIn.sendCode(address, locale)
    if (delivery.problem) return sendForm(address, undefined, delivery.problem)
    return sendForm(delivery.address, delivery.challengeToken)
  }

  const verification = await signIn.verifyCode(challenge, code)
  if (!verification.problem) return verification.contact
  const canGuessAgain = verification.problem === 'wrongCode'
  return sendForm(address, canGuessAgain ? challenge : undefined, verification.problem)
}
