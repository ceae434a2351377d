import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {TextButton} from '@/components/ui/TextButton';
import {useToast} from '@/hooks/useToast';

export function SourceLink({url}: {url: string}) {
  const {t} = useTranslation('settings');
  const showToast = useToast();
  return (
    <TextButton
      accessibilityRole="link"
      icon={ExternalLink}
      label={url.replace(/^https?:\/\/(www\.)?([^/]+).*/, '$2')}
      onPress={() =>
        Linking.openURL(url).catch(() => showToast(t('sources.openFailed')))
      }
    />
  );
}
