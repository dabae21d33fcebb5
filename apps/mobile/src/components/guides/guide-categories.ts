import type { GuideCategory } from '@pulang/shared/rules/guides'
import type { LucideIcon } from 'lucide-react-native'
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import House from 'lucide-react-native/icons/house'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { Tone } from '@/theme/colors'

export const CATEGORY_STYLES: Record<GuideCategory, { icon: LucideIcon; tone: Tone }> = {
  first_aid: { icon: BriefcaseMedical, tone: 'danger' },
  rescue_rehome: { icon: HandHeart, tone: 'warning' },
  adoption: { icon: House, tone: 'found' },
  care: { icon: PawPrint, tone: 'success' },
}
