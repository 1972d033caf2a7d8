import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

const VARIANTS = {
  display: 'text-display font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-semibold',
  strong: 'text-body font-semibold',
  body: 'text-body',
  label: 'text-caption font-semibold',
  caption: 'text-caption',
  small: 'text-small',
  badge: 'text-small font-semibold',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONES;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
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
      style={tabular ? [TABULAR, style] : style}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
