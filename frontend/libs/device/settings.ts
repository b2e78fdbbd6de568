import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from './types';

/** Small settings of this device, which outlive a sign-out. */
export const settings: TextStore = AsyncStorage;
