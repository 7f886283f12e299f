const PIXELS_PER_REM = 16;

/** Sizes in rem follow the browser's text size setting. */
export function createFontStyle(fontFamily: string, fontSize: number, lineHeight: number) {
  return {
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
    fontSize: `${fontSize / PIXELS_PER_REM}rem`,
    lineHeight: `${lineHeight / PIXELS_PER_REM}rem`,
  };
}
