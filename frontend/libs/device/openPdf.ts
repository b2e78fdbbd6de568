import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a downloaded PDF, given as a `data:` address, to the phone's viewers. No copy is left in the app. */
export async function openPdf(dataUrl: string, name: string): Promise<void> {
  const file = new File(Paths.cache, `${name}.pdf`);
  file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' });
  try {
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  } finally {
    file.delete();
  }
}
