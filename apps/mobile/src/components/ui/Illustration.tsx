import { Image } from 'expo-image'
import type { JSX } from 'react'
import camera from '../../../assets/illustrations/camera.webp'
import cart from '../../../assets/illustrations/cart.webp'
import directory from '../../../assets/illustrations/directory.webp'
import error from '../../../assets/illustrations/error.webp'
import favourites from '../../../assets/illustrations/favourites.webp'
import inbox from '../../../assets/illustrations/inbox.webp'
import learn from '../../../assets/illustrations/learn.webp'
import lost from '../../../assets/illustrations/lost.webp'
import mark from '../../../assets/illustrations/mark.webp'
import news from '../../../assets/illustrations/news.webp'
import notifications from '../../../assets/illustrations/notifications.webp'
import offline from '../../../assets/illustrations/offline.webp'
import orders from '../../../assets/illustrations/orders.webp'
import pets from '../../../assets/illustrations/pets.webp'
import reunited from '../../../assets/illustrations/reunited.webp'
import search from '../../../assets/illustrations/search.webp'
import shield from '../../../assets/illustrations/shield.webp'
import signIn from '../../../assets/illustrations/sign-in.webp'
import spreadsheet from '../../../assets/illustrations/spreadsheet.webp'
import welcome from '../../../assets/illustrations/welcome.webp'

const SOURCES = {
  camera,
  cart,
  directory,
  error,
  favourites,
  inbox,
  learn,
  lost,
  news,
  notifications,
  offline,
  orders,
  pets,
  reunited,
  search,
  shield,
  signIn,
  spreadsheet,
  welcome,
}

export type IllustrationName = keyof typeof SOURCES

interface IllustrationProps {
  readonly name: IllustrationName
  readonly width?: number
}

export function Illustration({ name, width = 220 }: IllustrationProps): JSX.Element {
  return (
    <Image
      accessibilityLabel=""
      source={SOURCES[name]}
      style={{ width, height: (width * 3) / 4 }}
    />
  )
}

export function BrandMark({ size }: { readonly size: number }): JSX.Element {
  return <Image accessibilityLabel="" source={mark} style={{ width: size, height: size }} />
}
