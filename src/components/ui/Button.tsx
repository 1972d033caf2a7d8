import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { box: 'bg-accent px-md', tone: 'onAccent' },
  /** The main choice on a card that may be one of many. */
  tinted: { box: 'bg-wash px-md', tone: 'accent' },
  secondary: { box: 'bg-raised px-md', tone: 'ink' },
  danger: { box: 'border border-danger px-md', tone: 'danger' },
  link: { box: 'px-sm', tone: 'accent' },
  quietLink: { box: 'px-sm', tone: 'muted' },
  dangerLink: { box: 'px-sm', tone: 'danger' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** What the button acts on, added to its name for screen readers. */
  about?: string;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
  labelVariant?: 'strong' | 'barButton' | 'choice';
}

export function Button({
  label,
  about,
  kind = 'primary',
  glyph,
  busy,
  labelVariant = 'strong',
  className = '',
  onPress,
  ...props
}: Props): ReactElement {
  const { box, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={
        about === undefined ? label : t('common.actionOn', { action: label, name: about })
      }
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-sm rounded-button py-sm ${box} ${className}`}
      onPress={() => !busy && onPress()}
      {...props}>
      {busy && <Spinner tone={tone} aria-hidden />}
      {glyph && !busy && <Icon glyph={glyph} tone={tone} />}
      <Text
        variant={labelVariant}
        tone={tone}

        className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
