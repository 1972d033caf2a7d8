import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no global `crypto`, so uuid is handed its random bytes. */
export const newId = (): string => v4({ random: getRandomBytes(16) });
