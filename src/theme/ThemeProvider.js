import {createContext, useContext} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {darkColors, lightColors} from './colors';

const ColorsContext = createContext(null);
const DimensionsContext = createContext(null);

/** Subscribes once to the color scheme and window size, which nearly every component reads. */
export const ThemeProvider = ({children}) => {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const dimensions = useWindowDimensions();

  return (
    <ColorsContext value={colors}>
      <DimensionsContext value={dimensions}>{children}</DimensionsContext>
    </ColorsContext>
  );
};

export const useColors = () => useContext(ColorsContext);

/** Returns the window's `{width, height, fontScale}`. */
export const useDimensions = () => useContext(DimensionsContext);
