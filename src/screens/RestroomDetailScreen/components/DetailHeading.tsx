import {Text} from '@/components/ui/Text';

export function DetailHeading({title}: {title: string}) {
  return (
    <Text accessibilityRole="header" className="mt-5" variant="heading">
      {title}
    </Text>
  );
}
