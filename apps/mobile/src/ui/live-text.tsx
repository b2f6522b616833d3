import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

/** Text that a screen reader reads out when it changes. On phones, Text ignores `aria-live`. */
export function LiveText({
  children: text,
  ...props
}: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);

  return (
    <Text aria-live="polite" {...props}>
      {text}
    </Text>
  );
}
