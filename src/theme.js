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

const TEXT_VARIANTS = {
  brand: ['Poppins_600SemiBold', 40, 50],
  title: ['Poppins_600SemiBold', 30, 38],
  heading: ['Poppins_600SemiBold', 20, 28],
  code: ['Inter_600SemiBold', 28, 36],
  body: ['Inter_400Regular', 17, 23],
  bodyStrong: ['Inter_600SemiBold', 17, 23],
  note: ['Inter_400Regular', 15, 21],
  noteStrong: ['Inter_600SemiBold', 15, 21],
  caption: ['Inter_400Regular', 14, 19],
  captionStrong: ['Inter_600SemiBold', 14, 19],
  pill: ['Inter_600SemiBold', 13, 17],
};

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
  sidebarWidth: 340,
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

  function getTextStyle(variant, maxScale = MAX_TEXT_SCALE) {
    const [fontFamily, fontSize, lineHeight] = TEXT_VARIANTS[variant];
    const scale = Math.min(textScale, maxScale);
    return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
  }

  const tw = getTailwind(colorScheme);
  return { tw, colorScheme, colors: PALETTES[colorScheme], textScale, getTextStyle };
}
