import type {LucideIcon} from 'lucide-react-native';

import {InlineIcon} from './InlineIcon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  accessibilityRole?: 'button' | 'link';
}

/** A minor action with no padding, so that it aligns with the text around it. */
export function TextButton({
  label,
  icon,
  onPress,
  accessibilityRole,
}: TextButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityRole={accessibilityRole}
      className="min-h-12 max-w-full flex-row items-center gap-1.5"
      onPress={() => onPress()}>
      <InlineIcon color="brand" icon={icon} size={18} />
      <Text
        className="shrink"
        color="brand"
        variant="secondary"
        weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}
