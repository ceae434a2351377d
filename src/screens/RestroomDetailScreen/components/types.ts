import type {Restroom} from '@/models/apiTypes';

export interface RevealableSectionProps {
  restroom: Restroom;
  /** False while Social Discretion Mode keeps the details collapsed. */
  isRevealed: boolean;
}
