import * as tf from '@tensorflow/tfjs-core'
import { renderSquare, type Bitmap } from './bitmap'
import { createImageTensor, loadGraph } from './graph-model'
import type { Prediction } from './prediction'
import { createRegion, FULL_FRAME } from './region'

const INPUT_EDGE = 416
const BGR_MEANS = [103.53, 116.28, 123.675]
const BGR_DEVIATIONS = [57.375, 57.12, 58.395]
const CLASS_COUNT = 80
const DISTANCE_BIN_COUNT = 11
const MIN_CONFIDENCE = 0.08

// Class scores for grids of 52², 26² and 13² cells, then the box distributions of the same grids.
const OUTPUT_NODES = [
  'Identity',
  'Identity_1',
  'Identity_2',
  'Identity_3',
  'Identity_4',
  'Identity_5',
] as const

const runGraph = loadGraph('nanodet')

/** Each cell predicts a distribution over the distance, in cells, to each side of its box. */
function decodeGrid(scores: tf.Tensor, distributions: tf.Tensor): Prediction[] {
  const gridEdge = Math.sqrt(scores.size / CLASS_COUNT)
  const probabilities = tf.softmax(tf.reshape(distributions, [-1, DISTANCE_BIN_COUNT]))
  const distances = tf.sum(tf.mul(probabilities, tf.range(0, DISTANCE_BIN_COUNT)), 1).dataSync()

  const predictions: Prediction[] = []
  scores.dataSync().forEach((confidence, scoreIndex) => {
    if (confidence < MIN_CONFIDENCE) return
    const cellIndex = Math.floor(scoreIndex / CLASS_COUNT)
    const x = (cellIndex % gridEdge) + 0.5
    const y = Math.floor(cellIndex / gridEdge) + 0.5
    const [left = 0, top = 0, right = 0, bottom = 0] = distances.subarray(cellIndex * 4)
    const region = createRegion(
      (x - left) / gridEdge,
      (y - top) / gridEdge,
      (x + right) / gridEdge,
      (y + bottom) / gridEdge,
    )
    predictions.push({ classIndex: scoreIndex % CLASS_COUNT, confidence, region })
  })
  return predictions
}

export async function runNanoDet(photo: Bitmap): Promise<Prediction[]> {
  const square = await renderSquare(photo, FULL_FRAME, INPUT_EDGE)
  return tf.tidy(() => {
    const bgr = tf.reverse(createImageTensor(square), 3)
    const input = tf.transpose(tf.div(tf.sub(bgr, BGR_MEANS), BGR_DEVIATIONS), [0, 3, 1, 2])
    const outputs = runGraph(input, OUTPUT_NODES)
    return [
      decodeGrid(outputs[0], outputs[3]),
      decodeGrid(outputs[1], outputs[4]),
      decodeGrid(outputs[2], outputs[5]),
    ].flat()
  })
}
