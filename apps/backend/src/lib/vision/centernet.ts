import * as tf from '@tensorflow/tfjs-core'
import { renderSquare, type Bitmap } from './bitmap'
import { createImageTensor, loadGraph } from './graph-model'
import type { Prediction } from './prediction'
import { createRegion, FULL_FRAME } from './region'

const INPUT_EDGE = 512

type DetectionRow = [
  left: number,
  top: number,
  right: number,
  bottom: number,
  confidence: number,
  classIndex: number,
]

const runGraph = loadGraph('centernet')

export async function runCenterNet(photo: Bitmap): Promise<Prediction[]> {
  const square = await renderSquare(photo, FULL_FRAME, INPUT_EDGE)
  const rows = tf.tidy(() => {
    const [detections] = runGraph(createImageTensor(square), ['tower_0/detections'])
    return tf.squeeze(detections).arraySync() as DetectionRow[]
  })
  return rows.map(([left, top, right, bottom, confidence, classIndex]) => ({
    classIndex,
    confidence,
    region: createRegion(
      left / INPUT_EDGE,
      top / INPUT_EDGE,
      right / INPUT_EDGE,
      bottom / INPUT_EDGE,
    ),
  }))
}
