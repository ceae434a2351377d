import {skipToken, useQuery} from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import {Image, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {useServices} from '@/services/ServicesContext';

export function RegionThumbnail({path}: {path?: string}) {
  const {fileSystem} = useServices();
  const {data: uri} = useQuery({
    queryKey: ['fileUri', path],
    queryFn: path === undefined ? skipToken : () => fileSystem.getFileUri(path),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return (
    <View
      aria-hidden
      className="h-16 w-16 items-center justify-center overflow-hidden rounded-control border border-divider bg-surface-tint">
      {uri === undefined ? (
        <Icon color="muted" icon={MapIcon} size={26} />
      ) : (
        <Image
          accessibilityIgnoresInvertColors
          className="h-32 w-32"
          source={{uri}}
        />
      )}
    </View>
  );
}
