export const lightColors = {
  page: '#FFF9F0',
  card: '#FFFFFF',
  tint: '#FFF2E1',
  thumb: '#FFFFFF',
  text: '#1F2933',
  secondary: '#69707E',
  actionFill: '#FF715B',
  onAction: '#1F2933',
  action: '#C63C2A',
  actionTint: '#FFEDEA',
  accent: '#FFD580',
  accentTint: '#FFE4B2',
  hairline: '#E5E5E5',
  outline: '#9D8F80',
  success: '#008037',
  successTint: '#E3F8EB',
  danger: '#D1212B',
  dangerTint: '#FDE8E8',
  warning: '#9D6301',
  warningTint: '#FEF3E0',
  lost: '#C83800',
  lostTint: '#FFEAE3',
  found: '#0070BE',
  foundTint: '#E3F2FD',
  skeleton: '#F3E9DA',
  scrim: 'rgba(0, 0, 0, 0.5)',
}

export type Colors = typeof lightColors

export const darkColors: Colors = {
  page: '#0D1117',
  card: '#161B22',
  tint: '#21262D',
  thumb: '#30363D',
  text: '#F0F6FC',
  secondary: '#8B949E',
  actionFill: '#E89D5C',
  onAction: '#0D1117',
  action: '#E89D5C',
  actionTint: '#30261E',
  accent: '#8B7355',
  accentTint: '#2B2722',
  hairline: '#30363D',
  outline: '#60676E',
  success: '#3FB950',
  successTint: '#14291C',
  danger: '#FA554C',
  dangerTint: '#2F1719',
  warning: '#D29922',
  warningTint: '#2B2415',
  lost: '#FF715B',
  lostTint: '#331D1B',
  found: '#58A6FF',
  foundTint: '#14263B',
  skeleton: '#21262D',
  scrim: 'rgba(0, 0, 0, 0.5)',
}

/** The colours of a status. Each has a tint that it is readable on. */
export type Tone = 'neutral' | 'action' | 'success' | 'danger' | 'warning' | 'lost' | 'found'

/** The colours that text and icons may have. */
export type TextTone = Tone | 'secondary' | 'onAction'

export function getToneColor(colors: Colors, tone: TextTone): string {
  return tone === 'neutral' ? colors.text : colors[tone]
}

export function getToneTint(colors: Colors, tone: Tone): string {
  return tone === 'neutral' ? colors.tint : colors[`${tone}Tint`]
}
