import { prepareZXingModule } from 'barcode-detector';

/** Serves the decoder from our own origin: its default CDN would fail offline. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` } });
}
