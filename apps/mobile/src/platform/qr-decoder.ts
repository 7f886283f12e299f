/** Phones decode QR codes natively. */
export function prepareQrDecoder(): void {}
