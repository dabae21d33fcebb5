import { createRequire } from 'node:module'
import { GlobalFonts } from '@napi-rs/canvas'

// In fallback order. Latin comes from the Tamil font: Noto Sans SC's digits cannot be copied from a PDF.
const FONT_FILES = {
  regular: [
    'noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf',
    'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
    'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  ],
  bold: [
    'noto-sans-tamil/800ExtraBold/NotoSansTamil_800ExtraBold.ttf',
    'noto-sans-sc/800ExtraBold/NotoSansSC_800ExtraBold.ttf',
    'noto-sans-arabic/800ExtraBold/NotoSansArabic_800ExtraBold.ttf',
    'noto-emoji/700Bold/NotoEmoji_700Bold.ttf',
  ],
}

export type FontWeight = keyof typeof FONT_FILES

const { resolve } = createRequire(import.meta.url)

/** Returns the CSS font-family list. */
function registerFonts(weight: FontWeight): string {
  const families = FONT_FILES[weight].map((file, index) => {
    const family = `Poster_${weight}_${index}`
    // The registry belongs to the process, so it outlives this worker thread.
    if (!GlobalFonts.has(family)) {
      GlobalFonts.registerFromPath(resolve(`@expo-google-fonts/${file}`), family)
    }
    return family
  })
  return families.join(', ')
}

export const FONT_FAMILIES: Record<FontWeight, string> = {
  regular: registerFonts('regular'),
  bold: registerFonts('bold'),
}
