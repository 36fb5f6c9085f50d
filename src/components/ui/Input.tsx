import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function Input({
  isInvalid,
  leading,
  trailing,
  onBlur,
  className,
  ...inputProps
}: InputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 rounded-control border border-outline bg-surface px-4',
        isFocused && 'border-accent',
        isInvalid && 'border-danger',
      )}
    >
      {leading}
      <TextInput
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        // The size has no line height, which would misalign single-line text on iOS.
        className={mergeClassNames(
          'min-h-[50px] min-w-0 flex-1 font-normal text-[16px] text-foreground',
          inputProps.multiline && 'max-h-40 min-h-24 py-3.5',
          className,
        )}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
