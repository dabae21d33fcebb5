function joinPatterns(patterns: RegExp[], flags = ''): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), flags)
}

// Chats mix languages freely, so every message is checked against all three.
const ADVANCE_PAYMENT = joinPatterns([
  /\bdepo(sits?|sitnya)?\b/,
  /\b(booking|reservation|holding|delivery|transport|shipping|courier) (fee|charge|cost|money)/,
  /\b(down ?|advance |up ?front )payment|\bbank[ -]in\b(?! (the|a|my)\b)/,
  /\b(pay|transfer)( me| us)?( half| the fee| rm ?\d+)? (first|in advance|up ?front|before)\b/,
  /\b(transfer|send)( me| us)?( the)? (money|fee|payment|rm ?\d)/,
  /\b(cengkeram|pendahuluan|(wang|duit) (muka|tempahan|booking))\b/,
  /\b(bayar|transfer|pindah(kan)?)( separuh| sikit| rm ?\d+)? (dulu|dahulu|dlu|sebelum)\b/,
  /\b(transfer|pindah(kan)?|masuk(kan)?|hantar) (duit|wang|bayaran|rm ?\d)/,
  /\b(kos|caj|bayaran|duit|upah) (penghantaran|hantar|pos|transport|tempahan)\b/,
  /[订訂定押]金|保[证證]金|[预預]付|先(付|[给給][钱錢]|[转轉] ?(rm|\d))/,
  /[转轉过過][账帐賬帳]|[汇匯]款|[转轉汇匯打][钱錢]|[运運][输輸送]?[费費]/,
])

const ACCOUNT_DETAILS = joinPatterns([
  /\bbank (acc(ount|t)?|details)\b|\b(acc(ount|t)?|a\/c) ?(no|num(ber)?)\b/,
  /\bakaun bank\b|\b(no\.?|nombor) ?(akaun|acc)\b/,
  /[银銀]行(卡|[账帐賬帳][号號户戶]|[户戶][口头頭])|[户戶]口[号號]|收款[码碼]/,
  /\b(duit ?now|tng|touch ?('?n'?|and|&) ?go|e-?wallet|grab ?pay|shopee ?pay|western union)\b/,
])

const BANK_NAME =
  /bank|\b(mbb|cimb|rhb|hlb|pbb|bsn|ocbc|uob|hsbc|affin|hong leong|acc|akaun)\b|[银銀]行/

const WAIVED_DEPOSIT = joinPatterns(
  [
    /\b(no|without( a| any)?|(don'?t|do not|never) (need|take|ask for|pay)( a| any)?) deposits?\b/,
    /\bno need( to pay| for)?( a)? deposit\b/,
    /\b(tiada|tanpa|takde|(tak|tidak|x) ?(perlu|payah|ada|ambil)( bayar)?) (deposit|cengkeram)\b/,
    /(不用|不需要?|不必|不收|[无無]需|免|[没沒]有)付?[订訂定押]金/,
  ],
  'g',
)

const DIGIT_GROUPS = /\d(?:[ -]?\d)+/g
const MOBILE_OR_LANDLINE = /^(0|60)[1-9]\d{7,9}$/
const DATE_OR_IDENTITY_CARD = /^(\d{4}-\d\d-\d\d\b|\d\d?-\d\d?-\d{4}\b|\d{6}-\d\d-\d{4}$)/
const MICROCHIP_DIGIT_COUNT = 15

/** Malaysian account numbers have 10 to 17 digits. A microchip number counts only beside a bank. */
function isAccountNumber(candidate: string, hasBankName: boolean): boolean {
  const digits = candidate.replace(/\D/g, '')
  if (digits.length < 10 || digits.length > 17) return false
  if (MOBILE_OR_LANDLINE.test(digits) || DATE_OR_IDENTITY_CARD.test(candidate)) return false
  return hasBankName || digits.length !== MICROCHIP_DIGIT_COUNT
}

function normalizeMessage(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .toLowerCase()
}

/** Whether a message asks for money in advance, or gives an account to pay into. */
export function isPaymentRequest(message: string): boolean {
  const text = normalizeMessage(message).replace(WAIVED_DEPOSIT, ' ')
  if (ADVANCE_PAYMENT.test(text) || ACCOUNT_DETAILS.test(text)) return true
  const hasBankName = BANK_NAME.test(text)
  return (text.match(DIGIT_GROUPS) ?? []).some((digits) => isAccountNumber(digits, hasBankName))
}
