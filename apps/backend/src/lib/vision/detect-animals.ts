import type { Region } from '@pulang/shared/contracts/assistant'
import type { Bitmap } from './bitmap'
import { runCenterNet } from './centernet'
import { runNanoDet } from './nanodet'
import { selectAnimals } from './prediction'

/** Returns the animals in `photo`, the most certain first. */
export async function detectAnimals(photo: Bitmap): Promise<Region[]> {
  return selectAnimals([await runNanoDet(photo), await runCenterNet(photo)])
}
