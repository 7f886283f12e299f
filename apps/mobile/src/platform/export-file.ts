import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export async function exportCsvFile(fileName: string, text: string): Promise<void> {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
