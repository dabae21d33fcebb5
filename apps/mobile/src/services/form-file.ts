export interface LocalFile {
  uri: string
  name: string
  type: string
}

// React Native's XMLHttpRequest streams a part from its `uri`; the DOM types do not describe that.
export function appendFile(form: FormData, { uri, name, type }: LocalFile): Promise<void> {
  form.append('file', { uri, name, type } as unknown as Blob)
  return Promise.resolve()
}
