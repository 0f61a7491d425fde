import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { memoize } from 'es-toolkit/function';
import { create } from 'twrnc';

const PALETTES = {
  light: {
    background: '#F5F7F3',
    surface: '#FFFFFF',
    surfaceRaised: '#FFFFFF',
    text: '#1B2420',
    textMuted: '#606C65',
    outline: '#85918A',
    divider: '#E2E7E0',
    accent: '#336B4A',
    onAccent: '#FFFFFF',
    accentSoft: '#E0F1E4',
    danger: '#BE3626',
    onDanger: '#FFFFFF',
    warning: '#7A5200',
    warningSoft: '#FFF2D2',
    scrim: 'rgba(0, 0, 0, 0.4)',
    switchThumb: '#FFFFFF',
    // The sign-in buttons follow their vendors' branding rules.
    apple: '#000000',
    onApple: '#FFFFFF',
    google: '#FFFFFF',
    onGoogle: '#1F1F1F',
    googleOutline: '#747775',
  },
  dark: {
    background: '#101311',
    surface: '#1B201D',
    surfaceRaised: '#272E2A',
    text: '#E8ECE9',
    textMuted: '#9BA7A0',
    outline: '#6F7B74',
    divider: '#2B322E',
    accent: '#8FD3A8',
    onAccent: '#0D1F14',
    accentSoft: '#21372B',
    danger: '#FF8F80',
    onDanger: '#0D1F14',
    warning: '#F2CB72',
    warningSoft: '#352B12',
    scrim: 'rgba(0, 0, 0, 0.6)',
    switchThumb: '#FFFFFF',
    apple: '#FFFFFF',
    onApple: '#000000',
    google: '#131314',
    onGoogle: '#E3E3E3',
    googleOutline: '#8E918F',
  },
};

// Android selects a weight by family name, so no style sets `fontWeight`.
export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Poppins_600SemiBold };
const [BODY_FONT, STRONG_FONT, HEADING_FONT] = Object.keys(FONT_ASSETS);

// `growth` is the share of the text scale that a variant follows. As on iOS and Android, text that
// is already large grows less.
const TEXT_VARIANTS = {
  brand: { fontFamily: HEADING_FONT, fontSize: 40, lineHeight: 50, growth: 0.35 },
  title: { fontFamily: HEADING_FONT, fontSize: 30, lineHeight: 38, growth: 0.35 },
  heading: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 28, growth: 0.7 },
  code: { fontFamily: STRONG_FONT, fontSize: 28, lineHeight: 36, growth: 0.35 },
  body: { fontFamily: BODY_FONT, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: STRONG_FONT, fontSize: 17, lineHeight: 23 },
  note: { fontFamily: BODY_FONT, fontSize: 15, lineHeight: 21 },
  noteStrong: { fontFamily: STRONG_FONT, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: BODY_FONT, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: STRONG_FONT, fontSize: 14, lineHeight: 19 },
  pill: { fontFamily: STRONG_FONT, fontSize: 12.5, lineHeight: 17, growth: 0.3 },
};
const ICON_GROWTH = 0.3;

export const TEXT_SIZES = {
  default: { label: 'Default', scale: 1 },
  large: { label: 'Large', scale: 1.2 },
  largest: { label: 'Largest', scale: 1.5 },
};

const MAX_TEXT_SCALE = 2;

export const SHADOWS = {
  raised: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.18)' },
  floating: { boxShadow: '0 10px 32px rgba(0, 0, 0, 0.22)' },
};

export const LAYOUT = {
  splitWidth: 700,
  splitShorterSide: 600,
  sidebarWidth: 350,
  sheetWidth: 560,
};

const getTailwind = memoize((colorScheme) =>
  create({
    theme: {
      extend: {
        colors: PALETTES[colorScheme],
        borderRadius: { field: '14px', card: '18px', sheet: '26px' },
        maxWidth: { content: '680px', form: '460px' },
      },
    },
  }),
);

/** `fontScale` is the system's font size, and `textSize` is a key of TEXT_SIZES. */
export function createTheme({ colorScheme, fontScale, textSize }) {
  const textScale = Math.min(fontScale * TEXT_SIZES[textSize].scale, MAX_TEXT_SCALE);
  const getScale = (growth) => 1 + (textScale - 1) * growth;

  function getTextStyle(variant, maxScale = MAX_TEXT_SCALE) {
    const { fontFamily, fontSize, lineHeight, growth = 1 } = TEXT_VARIANTS[variant];
    const scale = Math.min(getScale(growth), maxScale);
    return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
  }

  const tw = getTailwind(colorScheme);
  return {
    tw,
    colorScheme,
    colors: PALETTES[colorScheme],
    textScale,
    iconScale: getScale(ICON_GROWTH),
    getTextStyle,
  };
}
