import { Text } from 'react-native';
import type { HtmlViewProps } from '../../mobile/src/platform/services.ts';

/** Shows the markup as text, so that a test can assert on it. */
export function TestHtmlView({ html, label, ...handlers }: HtmlViewProps) {
  return (
    <Text aria-label={label} {...handlers}>
      {html}
    </Text>
  );
}
