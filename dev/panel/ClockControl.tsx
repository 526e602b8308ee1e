import { useState } from 'react';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { COLORS } from '@/constants/colors';
import { relaunchWithEmptyCache } from '../launches';
import { scenarioStore } from '../scenarioStore';
import { OptionGroup } from './OptionGroup';
import { panelStyles } from './panelStyles';

const CLOCK_PRESETS = {
  'System clock': null,
  Evening: '2026-10-13T22:42:00Z',
  'Market open': '2026-10-14T15:00:00Z',
  'Just closed': '2026-10-14T20:10:00Z',
  Holiday: '2026-11-26T16:00:00Z',
  'Early close': '2026-11-27T16:00:00Z',
};

export function ClockControl() {
  const fixedInstant = useStore(scenarioStore, (scenario) => scenario.fixedInstant);
  const [text, setText] = useState('');
  const isValid = Date.parse(text) >= 0;
  return (
    <>
      <OptionGroup
        title="Clock"
        options={CLOCK_PRESETS}
        selectedValue={fixedInstant}
        onSelect={(instant) => relaunchWithEmptyCache({ fixedInstant: instant })}
      />
      <TextInput
        aria-label="Other instant"
        placeholder="Other instant: 2020-03-16T23:00:00Z"
        placeholderTextColor={COLORS.dark.textSecondary}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => {
          if (isValid) relaunchWithEmptyCache({ fixedInstant: text });
        }}
        style={[
          panelStyles.control,
          panelStyles.text,
          text !== '' && !isValid && panelStyles.invalid,
        ]}
      />
    </>
  );
}
