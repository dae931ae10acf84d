import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useColumnWidth } from '@/components/wide-window';
import { tellSystem } from '@/services/system-look';
import { usePreference } from '@/store/preferences';
import { usePaperTheme } from '@/styles/library-themes';
import { PaletteContext, themed } from '@/styles/theme';
import { DAY_PALETTE, NIGHT_PALETTE } from '@/styles/tokens';

export function Theme({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePreference('appearance');
  const system = useColorScheme();
  const palette = (appearance === 'system' ? system : appearance) === 'dark' ? NIGHT_PALETTE : DAY_PALETTE;
  const paper = usePaperTheme(palette);
  useEffect(() => tellSystem(appearance, palette.page), [appearance, palette]);
  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={paper}>
        <StatusBar style={palette.isDark ? 'light' : 'dark'} />
        <Column>{children}</Column>
      </ThemeProvider>
    </PaletteContext>
  );
}

/** On a wide window the app is one centred column. */
function Column({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const maxWidth = useColumnWidth();
  return (
    <View style={styles.window}>
      <View role="main" style={[styles.column, { maxWidth }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.band },
  column: {
    flex: 1,
    width: '100%',
    backgroundColor: palette.page,
    boxShadow: `0px 0px 0px 1px ${palette.hairline}`,
  },
}));
