import { accountApi } from '@pulang/shared/contracts/account'
import { staffApi } from '@pulang/shared/contracts/staff'
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api'

export function useStaff(): ApiQuery<typeof staffApi.listStaff> {
  return useApiQuery(staffApi.listStaff, {})
}

/** Also refreshes the caller's account, since admins can change their own role. */
export function useChangeRole(
  onError?: (error: Error) => void,
): ApiMutation<typeof staffApi.changeRole> {
  const invalidates = [staffApi.listStaff, accountApi.getAccount]
  return useApiMutation(staffApi.changeRole, { invalidates, onError })
}
