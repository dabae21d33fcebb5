import type { Locale } from '@pulang/shared/rules/locale'
import { translateSignIn } from '../i18n/sign-in'
import { html, type Markup } from './html'
import { renderIllustration } from './layout'

interface FormState {
  locale: Locale
  address: string
  errorText?: string
}

function renderField(
  name: string,
  label: string,
  errorText: string | undefined,
  attributes: object,
): Markup {
  const errorAttributes = errorText && { 'aria-invalid': 'true', 'aria-describedby': 'error' }
  return html`
    <label for=${name}>${label}</label>
    <input id=${name} name=${name} required ...${attributes} ...${errorAttributes} />
    ${errorText && html`<p id="error" class="error" role="alert">${errorText}</p>`}
  `
}

// The forms have no action, so they post to the current URL and keep its query string.
export function renderAddressForm(
  { locale, address, errorText }: FormState,
  hasAutofocus: boolean,
): Markup {
  const field = renderField('address', translateSignIn(locale, 'addressLabel'), errorText, {
    value: address,
    autofocus: hasAutofocus || Boolean(errorText),
    inputmode: 'email',
    autocomplete: 'username',
    autocapitalize: 'none',
    maxlength: 254,
  })
  return html`<form method="post">
    ${field}
    <button>${translateSignIn(locale, 'sendCode')}</button>
  </form>`
}

export function renderCodeForm(
  state: FormState,
  challengeToken: string,
  submitButton: Markup,
): Markup {
  const { locale, address, errorText } = state
  const field = renderField('code', translateSignIn(locale, 'codeLabel'), errorText, {
    class: 'code',
    autofocus: true,
    inputmode: 'numeric',
    autocomplete: 'one-time-code',
    maxlength: 12,
  })
  return html`
    ${renderIllustration('inbox')}
    <h1>${translateSignIn(locale, 'codeTitle')}</h1>
    <p class="secondary">${translateSignIn(locale, 'codeIntro', { address })}</p>
    <form method="post">
      <input type="hidden" name="challenge" value=${challengeToken} />
      <input type="hidden" name="address" value=${address} />
      ${field} ${submitButton}
    </form>
    <form method="post">
      <input type="hidden" name="address" value=${address} />
      <button class="outline">${translateSignIn(locale, 'restart')}</button>
    </form>
  `
}
