import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT } from './palette';

export const PaletteContext = createContext(LIGHT);
export const usePalette = () => use(PaletteContext);
export const useSystemPalette = () => (useColorScheme() === 'dark' ? DARK : LIGHT);
