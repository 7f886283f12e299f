import type { TextStyle } from 'react-native';

/** React Native scales these sizes by the system's text size itself. */
export function createFontStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}
