import { Pressable, Text, View } from 'react-native';
import { panelStyles } from './panelStyles';

interface OptionGroupProps<Value> {
  title: string;
  /** Maps each label to its value. */
  options: Record<string, Value>;
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function OptionGroup<const Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value>) {
  return (
    <View role="group" aria-label={title} style={panelStyles.group}>
      <Text style={[panelStyles.text, panelStyles.groupTitle]}>{title}</Text>
      {Object.entries(options).map(([label, value]) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => onSelect(value)}
          style={({ pressed }) => [
            panelStyles.control,
            (pressed || value === selectedValue) && panelStyles.selected,
          ]}
        >
          <Text style={panelStyles.text}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
