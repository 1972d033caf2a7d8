import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { growthKeepingWordsWhole } from './largeText';

// Large type grows less than body text, or at 200% single words would not fit a small phone.
const VARIANTS = {
  display: 'text-display font-bold web:text-[length:min(2rem,42px)] web:leading-tight',
  title: 'text-title font-bold web:text-[length:min(1.5rem,36px)] web:leading-[1.333]',
  heading: 'text-heading font-semibold web:text-[length:min(1.25rem,32px)] web:leading-[1.4]',
  // As in the system's own bars, so that a title has room beside its buttons.
  barTitle: 'text-heading font-semibold web:text-[length:min(1.25rem,30px)] web:leading-[1.4]',
  barButton: 'text-body font-semibold web:text-[length:min(1rem,24px)] web:leading-normal',
  // Two share a row, also on the narrowest phones.
  choice: 'text-body font-semibold max-[359px]:text-caption',
  strong: 'text-body font-semibold',
  body: 'text-body',
  label: 'text-caption font-semibold',
  caption: 'text-caption',
  small: 'text-small',
  badge: 'text-small font-semibold',
};

type Variant = keyof typeof VARIANTS;

const SIZES: Record<Variant, { points: number; mostGrowth?: number }> = {
  display: { points: 32, mostGrowth: 1.3 },
  title: { points: 24, mostGrowth: 1.5 },
  heading: { points: 20, mostGrowth: 1.6 },
  barTitle: { points: 20, mostGrowth: 1.5 },
  barButton: { points: 16, mostGrowth: 1.5 },
  choice: { points: 16 },
  strong: { points: 16 },
  body: { points: 16 },
  label: { points: 14 },
  caption: { points: 14 },
  small: { points: 12 },
  badge: { points: 12 },
};

function mostGrowthOf(variant: Variant, text: TextProps['children']): number | undefined {
  const { points, mostGrowth = Infinity } = SIZES[variant];
  const forWords = typeof text === 'string' ? growthKeepingWordsWhole(text, points) : Infinity;
  const most = Math.min(mostGrowth, forWords);
  return most === Infinity ? undefined : most;
}

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONES;

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

export interface AppTextProps extends TextProps {
  variant?: Variant;
  tone?: Tone;
  /** Figures of equal width, for money and time. */
  tabular?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular,
  level,
  className = '',
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <NativeText
      className={`max-w-full ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      maxFontSizeMultiplier={mostGrowthOf(variant, props.children)}
      style={tabular ? [styles.tabular, style] : style}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
