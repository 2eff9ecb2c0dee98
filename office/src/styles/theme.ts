import {
  createTheme,
  rem,
  type CSSVariablesResolver,
  type MantineColorsTuple,
} from '@mantine/core';
import { colors, tones } from '@rotalight/core/look/colors';

export const HEADER_HEIGHT = 56;

/** Mantine wants ten shades: it fills with the seventh and hovers with the eighth. */
function shades(
  ground: string,
  light: string,
  main: string,
  dark: string,
): MantineColorsTuple {
  return [ground, ground, light, light, main, main, main, dark, dark, dark];
}

const toneShades = ({ ink, ground }: { ink: string; ground: string }) =>
  shades(ground, ground, ink, ink);

/** Each of the phone's tones is a colour here, under the same name. */
export const theme = createTheme({
  black: colors.text,
  colors: {
    blue: shades(
      colors.tint,
      colors.primaryLight,
      colors.primary,
      colors.primaryDark,
    ),
    green: toneShades(tones.green),
    amber: toneShades(tones.amber),
    red: toneShades(tones.red),
    grey: toneShades(tones.grey),
  },
  headings: { fontFamily: 'inherit', fontWeight: '600' },
  defaultRadius: 'md',
  radius: { lg: '12px' },
  cursorType: 'pointer',
  components: {
    Badge: {
      defaultProps: {
        variant: 'light',
        tt: 'none',
        size: 'lg',
        fz: 'xs',
        fw: 600,
        miw: 'max-content',
      },
    },
    Card: { defaultProps: { withBorder: true, radius: 'lg', shadow: 'xs' } },
    Modal: {
      defaultProps: {
        radius: 'lg',
        closeButtonProps: { 'aria-label': 'Close' },
      },
      styles: {
        // Safety alerts add to the header's height, and a dialog starts below them.
        inner: {
          top: `calc(var(--app-shell-header-height) - ${rem(HEADER_HEIGHT)})`,
        },
        content: { maxHeight: '100%' },
        title: { fontSize: 18, fontWeight: 600 },
      },
    },
    NumberInput: { defaultProps: { hideControls: true } },
  },
});

/** Mantine's own greys miss WCAG AA. */
export const legibleGreys: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    '--mantine-color-dimmed': colors.muted,
    '--mantine-color-placeholder': colors.muted,
  },
});
