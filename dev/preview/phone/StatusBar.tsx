import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';

import {useControl} from '../controls/controlStore';
import {useSimulator} from './SimulatorContext';

export function StatusBar({height}: {height: number}) {
  const isAirplaneMode = useControl(useSimulator().store, 'isAirplaneMode');
  const NetworkIcon = isAirplaneMode ? Plane : Wifi;

  return (
    <div className="phone-status-bar" style={{height}} aria-hidden>
      <span>9:41</span>
      <NetworkIcon size={17} strokeWidth={2.5} />
      <BatteryFull size={22} />
    </div>
  );
}
