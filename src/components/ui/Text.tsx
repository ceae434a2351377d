import {clsx} from 'clsx';
import type {ComponentPropsWithRef} from 'react';
import {Text as NativeText} from 'react-native';

import type {ColorToken} from '@/theme/tokens';
import {useTheme} from '@/theme/useTheme';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const VARIANTS = {
  hero: {sizeClass: 'text-hero', weight: 'bold'},
  display: {sizeClass: 'text-display', weight: 'bold'},
  title: {sizeClass: 'text-title', weight: 'bold'},
  heading: {sizeClass: 'text-heading', weight: 'bold'},
  body: {sizeClass: 'text-body', weight: 'regular'},
  secondary: {sizeClass: 'text-secondary', weight: 'regular'},
  badge: {sizeClass: 'text-badge', weight: 'semibold'},
} as const;

interface TextProps extends Omit<
  ComponentPropsWithRef<typeof NativeText>,
  'style'
> {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  className,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      className={clsx(
        VARIANTS[variant].sizeClass,
        WEIGHT_CLASSES[weight],
        className,
      )}
      style={{color: colors[color]}}
      {...textProps}
    />
  );
}
