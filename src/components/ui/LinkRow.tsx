import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {joinForSpeech} from '@/utils/joinText';

import {Badge, type BadgeProps} from './Badge';
import {Icon} from './Icon';
import {ListRow, type ListRowContent} from './ListRow';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface LinkRowProps extends ListRowContent {
  onPress: () => void;
  value?: string;
  /** Shown instead of `value`. */
  badge?: BadgeProps;
}

export function LinkRow({onPress, value, badge, ...content}: LinkRowProps) {
  const valueText = value !== undefined && (
    <Text className="max-w-full" color="muted">
      {value}
    </Text>
  );
  return (
    <Touchable
      accessibilityLabel={joinForSpeech([
        content.title,
        content.description,
        badge?.label ?? value,
      ])}
      onPress={() => onPress()}>
      <ListRow
        {...content}
        detail={badge ? <Badge {...badge} /> : valueText}
        accessory={<Icon icon={ChevronRight} color="muted" size={18} />}
      />
    </Touchable>
  );
}
