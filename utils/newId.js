import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// A browser's own randomUUID is missing on a plain HTTP address, such as a trial on a school's network.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
