import { expect, test } from 'vitest'
import { VisionPool } from '../vision-pool'

test('a task beyond the queue limit is refused at once', async () => {
  const pool = new VisionPool()
  const tasks = Array.from({ length: 40 }, () => pool.runTask('measureAnimals', new Uint8Array()))
  const settledTasks = Promise.allSettled(tasks)
  await expect(tasks.at(-1)).rejects.toMatchObject({ code: 'SERVER_BUSY' })
  await Promise.all([pool.close(), settledTasks])
})
