import type { JSX } from 'react'
import { radii } from '@/theme/tokens'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'

export function ChatSkeleton(): JSX.Element {
  return (
    <SkeletonGroup>
      <Skeleton width="70%" height={64} borderRadius={radii.pill} />
      <Skeleton width="55%" height={42} borderRadius={radii.pill} alignSelf="flex-end" />
      <Skeleton width="45%" height={42} borderRadius={radii.pill} />
    </SkeletonGroup>
  )
}
