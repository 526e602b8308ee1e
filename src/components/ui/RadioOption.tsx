import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SPACING } from '@/constants/layout';
import { playSelectionHaptic } from '@/services/haptics';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RadioGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

interface RadioOptionProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const HIT_SLOP = { top: SPACING.xs, bottom: SPACING.xs };

/** The behavior that segments and chips share. */
export function RadioOption({ label, isSelected, onSelect, style, children }: RadioOptionProps) {
  function handlePress() {
    if (isSelected) return;
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onPress={handlePress}
      style={style}
    >
      {children}
    </Touchable>
  );
}
