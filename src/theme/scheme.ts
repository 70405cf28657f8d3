import { createContext, use } from 'react';
import { schemes, type Colors, type Scheme } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return schemes[use(SchemeContext)];
}
