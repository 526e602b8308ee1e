import type { ComponentProps } from 'react';
import { AppText } from './AppText';

export function Caption(props: ComponentProps<typeof AppText>) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
