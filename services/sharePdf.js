import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'briefs');

export async function sharePdf(name, bytes) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** The receiving app may read a file long after the share sheet closes, so they wait for sign-out. */
export async function forgetSharedPdfs() {
  if (folder().exists) folder().delete();
}
