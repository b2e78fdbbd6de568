import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a downloaded file, given as a `data:` address, to the phone's share sheet. No copy is left in the app. */
export async function saveFile(dataUrl: string, name: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' });
  try {
    await shareAsync(file.uri);
  } finally {
    file.delete();
  }
}
