import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes';
import { useTheme } from './useTheme';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={name as IoniconsIconName} color={color} size={size} />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
