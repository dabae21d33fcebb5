import { useMutation } from '@tanstack/react-query'
import { useEffect, type ComponentType, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { FallbackScreen } from '@/components/shell/ScreenBoundary'
import { EmptyState } from '@/components/ui/EmptyState'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { useIsOnline } from '@/hooks/use-is-online'

/**
 * Defers a screen's code until it is needed; on the web it is a separate download. React.lazy is
 * not used because it keeps a failed download's error until the page is reloaded.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & { preload: () => Promise<void> } {
  let LoadedScreen: ComponentType<Props> | undefined

  async function preload(): Promise<void> {
    LoadedScreen = await loadScreen()
  }

  function LazyScreen(props: Props): JSX.Element {
    const { t } = useTranslation()
    const isOnline = useIsOnline()
    const { mutate: startLoading, isError } = useMutation({ mutationFn: preload })
    const isLoaded = LoadedScreen !== undefined

    // Depends on isOnline so that a failed download is retried on reconnect.
    useEffect(() => {
      if (!isLoaded) startLoading()
    }, [isLoaded, isOnline, startLoading])

    if (LoadedScreen) return <LoadedScreen {...props} />
    return (
      <FallbackScreen>
        {isError ? (
          <EmptyState
            illustration="offline"
            title={t('common.loadFailed')}
            message={t('errors.NETWORK')}
            action={{ label: t('common.retry'), onPress: startLoading }}
          />
        ) : (
          <RowsSkeleton />
        )}
      </FallbackScreen>
    )
  }

  return Object.assign(LazyScreen, { preload })
}
