import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** The object that `forwardRef` returns. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Simulates a phone's text size setting. react-native-web has none: its `fontScale` is always 1. */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  if (!allowFontScaling || !fontSize) {
    return props;
  }
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [style, scaledStyle] };
}
