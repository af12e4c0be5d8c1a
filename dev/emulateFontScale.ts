import { Dimensions } from 'react-native';
import {
  type TextVariant,
  getMaxFontScale,
  typography,
} from '../src/constants/tokens';

function getScaledFontSize(fontSize: number, fontScale: number): number {
  const variants = Object.keys(typography) as TextVariant[];
  const variant = variants.find(name => typography[name].fontSize === fontSize);
  return fontSize * Math.min(fontScale, variant ? getMaxFontScale(variant) : 1);
}

/** Emulates a phone's text size setting, which react-native-web lacks. */
export function emulateFontScale(fontScale: number): void {
  function setWindowFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const rule of rules) {
    if (rule instanceof CSSStyleRule && rule.style.fontSize.endsWith('px')) {
      const fontSize = parseFloat(rule.style.fontSize);
      rule.style.fontSize = `${getScaledFontSize(fontSize, fontScale)}px`;
    }
  }
}
