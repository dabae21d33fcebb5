import { registerRootComponent } from 'expo'
import { App } from '@/App'
import { setServerUrl } from '@/lib/server-url'
import { findDevServerUrl } from './dev-server-url'
import { localPushGateway } from './local-push'

setServerUrl(findDevServerUrl())
registerRootComponent(() => <App push={localPushGateway} />)
