import { useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';
import { styles } from './TextField.styles';

export function NumberField({ ref, style, onFocus, ...props }: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  return (
    <TextField
      ref={input => {
        inputRef.current = input;
        ref(input);
      }}
      inputMode="numeric"
      selectTextOnFocus
      autoCorrect={false}
      style={[styles.number, style]}
      onFocus={event => {
        // iOS applies `selectTextOnFocus` to `focus()` calls, but not to a tap.
        if (Platform.OS === 'ios') {
          inputRef.current?.setSelection(0, props.value?.length ?? 0);
        }
        onFocus?.(event);
      }}
      {...props}
    />
  );
}
