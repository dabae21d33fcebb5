import { hasRole, type Role } from '@pulang/shared/rules/roles'
import { useNavigation } from '@react-navigation/native'
import type { JSX, PropsWithChildren, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/store/session-store'
import { EmptyState } from '../ui/EmptyState'
import { ScrollScreen } from '../ui/Screen'

export function FallbackScreen({ children }: PropsWithChildren): JSX.Element {
  const navigation = useNavigation()
  return (
    <ScrollScreen title="Pulang" isRoot={!navigation.canGoBack()}>
      {children}
    </ScrollScreen>
  )
}

function RoleGate({ role, children }: PropsWithChildren<{ readonly role: Role }>): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useCurrentUser()
  if (hasRole(user, role)) return children
  return (
    <FallbackScreen>
      {user ? (
        <EmptyState
          illustration="shield"
          title={t('account.staffOnly')}
          message={t('errors.FORBIDDEN')}
        />
      ) : (
        <EmptyState
          illustration="signIn"
          title={t('account.signIn.required')}
          message={t('account.signIn.body')}
          action={{
            label: t('account.signIn.action'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
    </FallbackScreen>
  )
}

/** Confines a crash to one screen, and applies `requiredRole`. */
export function ScreenBoundary({
  requiredRole,
  children,
}: PropsWithChildren<{ readonly requiredRole?: Role }>): JSX.Element {
  const { t } = useTranslation()
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <FallbackScreen>
          <EmptyState
            illustration="error"
            title={t('common.crashTitle')}
            message={t('common.crashBody')}
            action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
          />
        </FallbackScreen>
      )}
    >
      {requiredRole ? <RoleGate role={requiredRole}>{children}</RoleGate> : children}
    </ErrorBoundary>
  )
}
