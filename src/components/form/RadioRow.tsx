import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import {Icon} from '@/components/ui/Icon';
import {ListRow, type ListRowContent} from '@/components/ui/ListRow';
import {Touchable} from '@/components/ui/Touchable';

interface RadioRowProps extends ListRowContent {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({isSelected, onSelect, ...content}: RadioRowProps) {
  return (
    <Touchable
      accessibilityHint={content.description}
      accessibilityLabel={content.title}
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}>
      <ListRow
        {...content}
        accessory={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'brand' : 'outline'}
            size={26}
            strokeWidth={isSelected ? 2.4 : 1.6}
          />
        }
      />
    </Touchable>
  );
}
