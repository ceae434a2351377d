import {useIsLargeText} from '@/hooks/useIsLargeText';

import {Icon, type IconProps} from './Icon';

const LARGE_TEXT_SCALE = 1.4;

/** An icon beside a label, which grows when the system text is large. */
export function InlineIcon({size, ...iconProps}: IconProps & {size: number}) {
  const scale = useIsLargeText() ? LARGE_TEXT_SCALE : 1;
  return <Icon {...iconProps} size={Math.round(size * scale)} />;
}
