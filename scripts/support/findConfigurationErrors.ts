const MAPS_KEY_NAMES = {
  android: 'GOOGLE_MAPS_ANDROID_API_KEY',
  ios: 'GOOGLE_MAPS_IOS_API_KEY',
};

interface BuildTarget {
  platform: keyof typeof MAPS_KEY_NAMES;
  isRelease: boolean;
}

export function findConfigurationErrors(
  variables: Record<string, string | undefined>,
  {platform, isRelease}: BuildTarget,
): string[] {
  const errors: string[] = [];
  const apiUrl = variables.API_URL ?? '';
  if (!/^https?:\/\/[^\s/]\S*$/.test(apiUrl)) {
    errors.push(`API_URL must be an http or https URL, received "${apiUrl}"`);
  } else if (isRelease && !apiUrl.startsWith('https:')) {
    errors.push(
      `API_URL must use https in a release build, received "${apiUrl}"`,
    );
  }
  const mapsKeyName = MAPS_KEY_NAMES[platform];
  if (!variables[mapsKeyName]) {
    errors.push(`${mapsKeyName} must be set to a Google Maps Platform key`);
  }
  return errors;
}
