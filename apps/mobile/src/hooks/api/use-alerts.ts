import { alertsApi } from '@pulang/shared/contracts/alerts'
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api'

const invalidates = [alertsApi.getAlertSubscription]

export function useAlertSubscription(): ApiQuery<typeof alertsApi.getAlertSubscription> {
  return useApiQuery(alertsApi.getAlertSubscription, {})
}

export function useSaveAlertSubscription(
  onSuccess: () => void,
): ApiMutation<typeof alertsApi.saveAlertSubscription> {
  return useApiMutation(alertsApi.saveAlertSubscription, { invalidates, onSuccess })
}

export function useDeleteAlertSubscription(
  onSuccess: () => void,
): ApiMutation<typeof alertsApi.deleteAlertSubscription> {
  return useApiMutation(alertsApi.deleteAlertSubscription, { invalidates, onSuccess })
}
