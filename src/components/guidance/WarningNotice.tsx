import type {LucideIcon} from 'lucide-react-native';

import {Notice} from '@/components/ui/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface WarningNoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: 'warning' | 'danger';
}

/** A notice that a screen reader announces when it appears. */
export function WarningNotice({
  icon,
  message,
  tone = 'warning',
}: WarningNoticeProps) {
  useAnnouncement(message);
  return <Notice icon={icon} message={message} tone={tone} />;
}
