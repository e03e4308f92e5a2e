import { StyleSheet, type TextStyle } from 'react-native';

import { getParagraphDirection } from '@/domain/script-text/get-paragraph-direction';

/** React Native aligns `Text` by the app's direction, not by that of its content. */
export const directionStyles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});

export function getDirectionStyle(paragraph: string): TextStyle {
  return directionStyles[getParagraphDirection(paragraph)];
}
