/** Serves the decoder from our own origin: its default CDN would fail offline. */
export async function prepareQrDecoder(): Promise<void> {
  // expo-camera imports it on demand too. A static import here would move it into the first load.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` } });
}
