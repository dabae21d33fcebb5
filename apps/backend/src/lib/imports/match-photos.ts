import type { PhotoMatch } from '@pulang/shared/contracts/imports'
import { splitIntoWords } from '../words'

export interface PhotoCandidate {
  id: string
  name: string
  code: string | null
  /** The file names in the row's photo column. */
  photoFileNames: string[]
}

type CandidateIndex = Map<string, Set<PhotoCandidate>>

/** Numbers are tokens of their own, so "A1" matches "a-01 (2)" but not "A12". */
function splitIntoTokens(text: string): string[] {
  return splitIntoWords(text.replace(/0*(\d+)/g, ' $1 '))
}

function getFileStem(fileName: string): string {
  return fileName.replace(/^.*[\\/]|\.(jpe?g|png|hei[cf]|webp)$/gi, '')
}

function indexCandidates(
  candidates: PhotoCandidate[],
  listLabels: (candidate: PhotoCandidate) => string[],
): CandidateIndex {
  const index: CandidateIndex = new Map()
  for (const candidate of candidates) {
    for (const label of listLabels(candidate)) {
      const key = splitIntoTokens(label).join(' ')
      if (key) index.set(key, (index.get(key) ?? new Set()).add(candidate))
    }
  }
  return index
}

/** Returns the candidates under the longest prefix that keeps at least `minLength` tokens. */
function findByPrefix(
  index: CandidateIndex,
  tokens: string[],
  minLength: number,
): Set<PhotoCandidate> | undefined {
  for (let length = tokens.length; length >= minLength; length -= 1) {
    const candidates = index.get(tokens.slice(0, length).join(' '))
    if (candidates) return candidates
  }
  return undefined
}

/**
 * A file belongs to the pet whose row names it, else to the pet whose code starts its name, else to
 * the pet whose name it has, with or without a number after it.
 */
export function matchPhotos(fileNames: string[], candidates: PhotoCandidate[]): PhotoMatch[] {
  const byFileName = indexCandidates(candidates, (pet) => pet.photoFileNames.map(getFileStem))
  const byCode = indexCandidates(candidates, (pet) => [pet.code ?? ''])
  const byName = indexCandidates(candidates, (pet) => [pet.name])

  return fileNames.map((fileName) => {
    const tokens = splitIntoTokens(getFileStem(fileName))
    const nameLength = tokens.findLastIndex((token) => /\D/.test(token)) + 1
    const [match, otherMatch] =
      byFileName.get(tokens.join(' ')) ??
      findByPrefix(byCode, tokens, 1) ??
      findByPrefix(byName, tokens, nameLength) ??
      []
    const listing =
      match && !otherMatch ? { id: match.id, name: match.name, code: match.code } : null
    return { fileName, listing, isAmbiguous: otherMatch !== undefined }
  })
}
