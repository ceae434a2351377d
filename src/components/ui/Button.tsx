import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';

import {InlineIcon} from './InlineIcon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {backgroundClass: 'bg-brand', color: 'on-brand'},
  secondary: {backgroundClass: 'bg-brand-tint', color: 'brand'},
  danger: {backgroundClass: 'bg-danger-tint', color: 'danger'},
  plain: {backgroundClass: 'bg-transparent', color: 'brand'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 48 pt high instead of 56. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = variant === 'plain',
  isDisabled,
  isLoading,
  className,
}: ButtonProps) {
  const {backgroundClass, color} = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 px-4 py-2',
        isCompact ? 'min-h-12 rounded-control' : 'min-h-14 rounded-button',
        backgroundClass,
        className,
      )}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}>
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <InlineIcon icon={icon} color={color} size={20} />}
      <Text className="shrink text-center" color={color} weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}
