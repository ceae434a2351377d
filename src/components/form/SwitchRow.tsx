import {ListRow, type ListRowContent} from '@/components/ui/ListRow';
import {Touchable} from '@/components/ui/Touchable';
import {useServices} from '@/services/ServicesContext';

import {SwitchTrack} from './SwitchTrack';

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({isOn, onChange, ...content}: SwitchRowProps) {
  const {haptics} = useServices();
  return (
    <Touchable
      accessibilityHint={content.description}
      accessibilityLabel={content.title}
      accessibilityRole="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.playCue('selection');
        onChange(!isOn);
      }}>
      <ListRow {...content} accessory={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}
