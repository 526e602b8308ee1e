import { View, type ViewProps } from 'react-native';

/** Time and value axes run left to right in every language. */
export function LeftToRightView({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[style, { direction: 'ltr' }]} />;
}
