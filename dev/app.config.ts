// Lets this file import the root's TypeScript config.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createExpoConfig } from '../app.config';

export default {
  ...createExpoConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
} satisfies ExpoConfig;
