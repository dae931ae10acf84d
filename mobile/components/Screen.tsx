import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Toast } from './Toast';

interface ScreenProps {
  /** Without one the screen has no header. */
  title?: string;
  /** A small grey line over the title. */
  overline?: string | null;
  actions?: ReactNode;
  onBack?(): void;
  /** A tab's screen leaves the foot of the display to the tab bar. */
  isTab?: boolean;
  /** Stays in view, under the toast and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  overline,
  actions,
  onBack,
  isTab,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: isTab ? 0 : bottom }]}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {title !== undefined && (
          <View style={styles.header}>
            {onBack && (
              <Button
                label="Back"
                icon="arrow-back"
                iconOnly
                kind="text"
                onPress={onBack}
                style={styles.back}
              />
            )}
            <View style={layout.grow}>
              {overline ? (
                <AppText variant="secondary" tone="quiet" numberOfLines={1}>
                  {overline}
                </AppText>
              ) : null}
              <AppText
                role="heading"
                variant={onBack || overline ? 'section' : 'title'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </AppText>
            </View>
            {actions}
          </View>
        )}
        <View style={layout.fill}>{children}</View>
        <Toast />
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 61,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  back: { marginLeft: -12, marginRight: -4 },
}));
