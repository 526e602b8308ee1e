import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SPACING } from '@/constants/layout';
import { playSelectionHaptic } from '@/services/haptics';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface RadioOption<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
  icon?: IconName;
}

export interface RadioGroupProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface RadioOptionsProps<Value> extends Omit<RadioGroupProps<Value>, 'label'> {
  getStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  renderContent: (option: RadioOption<Value>, isSelected: boolean) => ReactNode;
}

const HIT_SLOP = { top: SPACING.xs, bottom: SPACING.xs };

/** The behavior that segments and chips share. */
export function RadioOptions<Value extends string>({
  options,
  selectedValue,
  onSelect,
  getStyle,
  renderContent,
}: RadioOptionsProps<Value>) {
  function selectValue(value: Value) {
    if (value === selectedValue) return;
    playSelectionHaptic();
    onSelect(value);
  }

  return options.map((option) => {
    const isSelected = option.value === selectedValue;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-label={option.spokenLabel ?? option.label}
        aria-checked={isSelected}
        hitSlop={HIT_SLOP}
        onPress={() => selectValue(option.value)}
        style={getStyle(isSelected)}
      >
        {renderContent(option, isSelected)}
      </Touchable>
    );
  });
}
