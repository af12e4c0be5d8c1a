import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/sharedStyles';
import {
  type TextVariant,
  getMaxFontScale,
  typography,
} from '../../../constants/tokens';
import { styles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps {
  ref: (input: TextInput | null) => void;
  label: string;
  variant: TextVariant;
  isInvalid: boolean;
}

export function TextField({
  label,
  variant,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondaryText}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        sharedStyles.inputBox,
        styles.input,
        typography[variant],
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
