import {screen} from '@testing-library/react-native';

const ANY_TEXT = /./;

/** Every text, placeholder, accessibility label and hint that a user can currently see or hear. */
export function getPerceivableText(): string[] {
  const elements = new Set([
    ...screen.queryAllByText(ANY_TEXT),
    ...screen.queryAllByLabelText(ANY_TEXT),
    ...screen.queryAllByHintText(ANY_TEXT),
    ...screen.queryAllByPlaceholderText(ANY_TEXT),
  ]);
  return [...elements]
    .flatMap(({props, children}): unknown[] => [
      props.accessibilityLabel,
      props['aria-label'],
      props.accessibilityHint,
      props.placeholder,
      ...children,
    ])
    .filter(value => typeof value === 'string');
}
