import {Text} from './Text';

export function SectionHeading({title}: {title: string}) {
  return (
    <Text
      accessibilityRole="header"
      className="mt-5"
      color="muted"
      variant="secondary"
      weight="semibold">
      {title}
    </Text>
  );
}
