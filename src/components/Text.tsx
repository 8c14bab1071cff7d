import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  hero: 'font-display text-hero',
  title: 'font-display text-title',
  subtitle: 'font-display text-subtitle',
  section: 'font-display text-section',
  lead: 'text-lead',
  row: 'text-row',
  body: 'text-body',
  label: 'text-label',
  detail: 'text-detail',
  caption: 'text-caption',
  overline: 'text-caption uppercase tracking-overline',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  warning: 'text-warning',
  danger: 'text-danger',
  card: 'text-card',
};

const WEIGHT_CLASSES = { regular: '', medium: 'font-medium', semibold: 'font-semibold' };

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;
type TextWeight = keyof typeof WEIGHT_CLASSES;

const DEFAULT_WEIGHTS: Partial<Record<TextVariant, TextWeight>> = {
  row: 'medium',
  label: 'semibold',
  caption: 'semibold',
  overline: 'semibold',
};

// Titles are already large; at the full scale one word would fill the screen's width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  title: 1.4,
  subtitle: 1.5,
  section: 1.6,
};

const TABULAR_STYLE = { fontVariant: ['tabular-nums' as const] };

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: TextColor;
  weight?: TextWeight;
  /** Gives every digit the same width, for times. */
  isTabular?: boolean;
};

/** `className` is for layout only; size, color and weight come from the props. */
export function Text({
  variant = 'body',
  color = variant === 'overline' ? 'muted' : 'foreground',
  weight = DEFAULT_WEIGHTS[variant] ?? 'regular',
  isTabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${WEIGHT_CLASSES[weight]} ${className}`}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      // React Native maps `aria-live` on a View only.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
    />
  );
}
