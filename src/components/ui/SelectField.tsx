import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES, RADII, TYPE_SCALE, withOpacity } from '@/lib/theme';
import { Badge } from './Badge';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { MAX_FONT_SCALE } from './Text';
import { ThemeScope } from './ThemeScope';

// The list takes its width from the field, which is measured once the screen has slid in.
const SCREEN_TRANSITION_MS = 550;

export interface SelectOption {
  value: string;
  label: string;
  badge?: string;
}

interface Props<Option> extends FieldProps {
  placeholder: string;
  options: Option[];
  /** It need not be among `options`, which a search can narrow. */
  selectedOption: SelectOption | undefined;
  onSelect: (option: Option) => void;
  /** Computes the captions of the rendered rows only, for a long list. */
  getCaption?: (option: Option) => string | undefined;
  leading?: ReactNode;
  /** Shown above the options. The caller filters `options`. */
  searchInput?: ReactNode;
  onClose?: () => void;
  opensOnMount?: boolean;
}

export function SelectField<Option extends SelectOption>({
  placeholder,
  options,
  selectedOption,
  onSelect,
  getCaption,
  leading,
  searchInput,
  onClose,
  opensOnMount,
  ...fieldProps
}: Props<Option>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dropdownRef = useRef<IDropdownRef>(null);

  useEffect(() => {
    if (!opensOnMount) return;
    const timer = setTimeout(() => dropdownRef.current?.open(), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [opensOnMount]);

  const boxStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    borderWidth: 1,
  };
  const textStyle = {
    color: selectedOption ? colors.foreground : colors.muted,
    fontSize: TYPE_SCALE.lg[0],
    minWidth: 0,
    paddingVertical: 15,
  };

  return (
    <Field {...fieldProps}>
      <Dropdown
        ref={dropdownRef}
        accessibilityLabel={
          selectedOption ? `${fieldProps.label}: ${selectedOption.label}` : fieldProps.label
        }
        data={options}
        labelField="label"
        valueField="value"
        value={selectedOption?.value}
        placeholder={selectedOption?.label ?? placeholder}
        onChange={onSelect}
        onFocus={() => Keyboard.dismiss()}
        onBlur={onClose}
        search={searchInput !== undefined}
        flatListProps={{ role: 'group', accessibilityLabel: placeholder, windowSize: 5 }}
        autoScroll={false}
        inverted={false}
        activeColor={colors.background}
        backgroundColor={withOpacity(colors.scrim, 0.6)}
        fontFamily={selectedOption ? FONT_FAMILIES.semibold : FONT_FAMILIES.normal}
        style={[boxStyle, fieldProps.error !== undefined && { borderColor: colors.danger }]}
        // Pinned to the top of the screen, where the keyboard cannot cover the search results.
        mode="modal"
        containerStyle={[
          boxStyle,
          { position: 'absolute', top: insets.top + 12, maxHeight: '50%', overflow: 'hidden' },
        ]}
        placeholderStyle={textStyle}
        selectedTextStyle={textStyle}
        selectedTextProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
        renderLeftIcon={() => <View className={leading ? 'pl-4 pr-2.5' : 'pl-4'}>{leading}</View>}
        renderRightIcon={() => (
          <View className="flex-row items-center gap-2 pl-2 pr-4">
            {selectedOption?.badge !== undefined && <Badge label={selectedOption.badge} color="accent" />}
            <Icon icon={ChevronDown} size={18} />
          </View>
        )}
        renderInputSearch={() => <ThemeScope className="p-2">{searchInput}</ThemeScope>}
        renderItem={(option: Option, isSelected) => (
          <ListRow
            title={option.label}
            caption={getCaption?.(option)}
            badges={option.badge !== undefined && <Badge label={option.badge} color="accent" />}
            trailing={isSelected && <Icon icon={Check} color="accent" size={18} />}
          />
        )}
      />
    </Field>
  );
}
