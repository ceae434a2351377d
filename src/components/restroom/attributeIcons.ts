import type {LucideIcon} from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bed from 'lucide-react-native/icons/bed';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Droplets from 'lucide-react-native/icons/droplets';
import Lock from 'lucide-react-native/icons/lock';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';

import type {Attribute} from '@/models/apiTypes';

export const ATTRIBUTE_ICONS: Record<Attribute, LucideIcon> = {
  singleOccupancy: UserRound,
  secureLock: Lock,
  enclosedSink: Droplets,
  wheelchair: Accessibility,
  powerChair: Zap,
  flatThreshold: MoveHorizontal,
  truckParking: Truck,
  flatChangingSpace: BriefcaseMedical,
  adultChangingTable: Bed,
  universalChangingTable: ArrowUpDown,
  shower: ShowerHead,
};
