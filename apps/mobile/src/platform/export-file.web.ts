const objectUrls: string[] = [];

export async function exportCsvFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
}

export function deleteExportedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
