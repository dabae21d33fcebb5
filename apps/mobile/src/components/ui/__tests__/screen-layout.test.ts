import { renderHook } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { useColumnCount } from '../screen-layout'

test.each([
  { width: 320, fontScale: 1, expectedCount: 2 },
  { width: 320, fontScale: 1.3, expectedCount: 1 },
  { width: 390, fontScale: 1.3, expectedCount: 2 },
  { width: 390, fontScale: 1.6, expectedCount: 1 },
])(
  'a two-column grid has $expectedCount at width $width and font scale $fontScale',
  ({ width, fontScale, expectedCount }) => {
    Dimensions.set({ window: { width, fontScale, height: 800, scale: 2 } })
    expect(renderHook(() => useColumnCount(160, 2)).result.current).toBe(expectedCount)
  },
)
