import type {LucideIcon} from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Merge from 'lucide-react-native/icons/merge';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ship from 'lucide-react-native/icons/ship';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type {Maneuver} from '@/models/apiTypes';

export const MANEUVER_ICONS: Record<Maneuver, LucideIcon> = {
  depart: Navigation2,
  arrive: Flag,
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: ArrowDownLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: ArrowDownRight,
  uTurn: Undo2,
  merge: Merge,
  roundabout: RefreshCw,
  steps: ChartNoAxesColumnIncreasing,
  escalator: TrendingUp,
  elevator: ArrowUpDown,
  ferry: Ship,
};
