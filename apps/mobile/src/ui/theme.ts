import { createContext, use } from 'react';
import { useColorScheme, type TextStyle } from 'react-native';
import { createFontStyle } from '../platform/font-style';

export const AMBER = '#FFB81C';
export const CHARCOAL = '#181B1F';

const LIGHT_PALETTE = {
  background: '#F5F5F2',
  raised: '#FFFFFF',
  pressed: '#E6E6E1',
  tile: CHARCOAL,
  text: '#15171A',
  muted: '#565B62',
  rule: '#D6D7D2',
  outline: '#7C8188',
  selectedOutline: CHARCOAL,
  accent: '#7A5200',
  positive: '#126B3A',
  negative: '#B3261E',
  mapDimming: 0,
};
export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: '#0B0C0E',
  raised: CHARCOAL,
  pressed: '#282C32',
  tile: '#22262B',
  text: '#F2F1EC',
  muted: '#A5AAB2',
  rule: '#2B2F35',
  outline: '#747A83',
  selectedOutline: AMBER,
  accent: AMBER,
  positive: '#5FD68F',
  negative: '#FF8A7D',
  mapDimming: 0.45,
};

export const BOARD: Palette = {
  ...DARK_PALETTE,
  background: CHARCOAL,
  raised: '#282C32',
  pressed: '#363B42',
  tile: '#282C32',
  rule: '#363B42',
};

export type Tone = 'text' | 'muted' | 'accent' | 'positive' | 'negative';

/** Set by a surface with its own palette. Null means the palette of the system's colour scheme. */
export const PaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const systemPalette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return use(PaletteContext) ?? systemPalette;
}

export const MARGIN = 16;
export const MIN_TARGET = 44;
export const LARGE_TARGET = 56;
export const MAX_APP_WIDTH = 480;

export const TYPE = {
  title: createFontStyle('Barlow_600SemiBold', 22, 28),
  strong: createFontStyle('Barlow_600SemiBold', 17, 23),
  body: createFontStyle('Barlow_400Regular', 17, 23),
  detail: createFontStyle('Barlow_400Regular', 15, 20),
  figure: createFontStyle('ChivoMono_500Medium', 16, 22),
  largeFigure: createFontStyle('ChivoMono_500Medium', 20, 26),
  flap: createFontStyle('ChivoMono_500Medium', 48, 62),
  label: {
    ...createFontStyle('ChivoMono_500Medium', 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
