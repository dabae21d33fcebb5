import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Opens the system share sheet, from which the file can be sent, printed or saved. */
export async function shareFile(
  content: ArrayBuffer,
  fileName: string,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  file.write(new Uint8Array(content))
  await shareAsync(file.uri, { mimeType })
}
