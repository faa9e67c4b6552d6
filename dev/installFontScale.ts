import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

/** react-native-web creates Text and TextInput with forwardRef. */
interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

/** Returns undefined where `props` set no limit, so that nested text inherits that of its parent. */
function getLimitStyle(fontScale: number, props: TextProps): TextStyle | undefined {
  const maxFontScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  if (!maxFontScale) return undefined;
  return { textSizeAdjust: `${Math.min(fontScale, maxFontScale) * 100}%` } as TextStyle;
}

/**
 * Emulates a device's text size setting, which react-native-web lacks, if localStorage.fontScale is
 * set. Chromium applies text-size-adjust to font sizes and line heights in mobile emulation only.
 */
export function installFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  if (fontScale === 1) return;

  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getLimitStyle(fontScale, props)] }, ref);
  }

  const setWindowFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
}
