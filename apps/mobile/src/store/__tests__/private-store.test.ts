import { createPrivateStore } from '../private-store'

test('state stored under an earlier version is kept', async () => {
  await createPrivateStore('test-versions', 1, { name: '' }).setState({ name: 'Oyen' })
  const updatedStore = createPrivateStore('test-versions', 2, { name: '', breed: 'unknown' })
  await updatedStore.persist.rehydrate()
  expect(updatedStore.getState()).toEqual({ name: 'Oyen', breed: 'unknown' })
})
