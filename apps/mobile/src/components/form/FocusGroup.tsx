import {
  createContext,
  use,
  useEffect,
  useState,
  type JSX,
  type PropsWithChildren,
  type RefObject,
} from 'react'
import type { TextInput } from 'react-native'
import { createStore, useStore, type StoreApi } from 'zustand'

type InputRef = RefObject<TextInput | null>

function createInputStore(): StoreApi<{ inputs: InputRef[] }> {
  return createStore<{ inputs: InputRef[] }>(() => ({ inputs: [] }))
}

const FocusGroupContext = createContext(createInputStore())

/** The text fields of one screen or sheet, between which the return key moves the focus. */
export function FocusGroup({ children }: PropsWithChildren): JSX.Element {
  const [store] = useState(createInputStore)
  return <FocusGroupContext value={store}>{children}</FocusGroupContext>
}

/** Adds `input` to its group, and returns the input that was mounted after it. */
export function useNextInput(input: InputRef): InputRef | undefined {
  const store = use(FocusGroupContext)
  useEffect(() => {
    store.setState(({ inputs }) => ({ inputs: [...inputs, input] }))
    return () =>
      store.setState(({ inputs }) => ({ inputs: inputs.filter((other) => other !== input) }))
  }, [store, input])
  return useStore(store, ({ inputs }) => inputs.find((_next, index) => inputs[index - 1] === input))
}
