import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { reportFailure } from './errors';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { dismissToast, useToastMessage } from './toast-messages';

const GLANCE_MS = 2_500;
const READ_MS = 7_000;
// Clear of the tab bar, the offline banner and a bar of actions above them.
const ABOVE_BARS = 176;

export function Toast(): ReactNode {
  const styles = useStyles();
  const message = useToastMessage();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(dismissToast, message.undo || message.isFailure ? READ_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
  const undo = message?.undo;

  // Undo sits within the thumb's reach; the rest stay above any keyboard and let taps through.
  return (
    <View role="status" style={[styles.place, undo ? { bottom: bottom + ABOVE_BARS } : { top: top + 8 }]}>
      {message && (
        <Snackbar
          visible
          // Paper's own timer wouldn't start again for a message that replaces another.
          duration={Infinity}
          onDismiss={dismissToast}
          elevation={0}
          accessibilityLiveRegion="none"
          pointerEvents={undo ? 'auto' : 'none'}
          wrapperStyle={styles.wrapper}
          style={[styles.toast, message.isFailure && styles.failure]}
          contentStyle={styles.content}
        >
          <View style={styles.line}>
            <Icon name={message.isFailure ? 'alert-circle' : 'checkmark-circle'} size={20} tone="onSolid" />
            <AppText variant="label" tone="onSolid" style={styles.text}>
              {message.text}
            </AppText>
            {undo && (
              <Tap
                style={styles.undo}
                onPress={() => {
                  dismissToast();
                  reportFailure(undo());
                }}
              >
                <AppText variant="strong" tone="onSolid" style={styles.underlined}>
                  Undo
                </AppText>
              </Tap>
            )}
          </View>
        </Snackbar>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  place: {
    position: 'absolute',
    left: SIZE.gutter,
    right: SIZE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  wrapper: { position: 'relative', width: 'auto', maxWidth: '100%', paddingBottom: 0 },
  toast: {
    margin: 0,
    minHeight: SIZE.target,
    borderRadius: SIZE.cardRadius,
    backgroundColor: palette.solid.good,
    boxShadow: '0px 4px 12px rgba(0, 0, 0, 0.25)',
  },
  failure: { backgroundColor: palette.solid.bad },
  content: { flex: -1, marginHorizontal: 14, marginVertical: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZE.target },
  text: { flexShrink: 1, paddingVertical: 8 },
  undo: { minHeight: SIZE.control, justifyContent: 'center', paddingHorizontal: 14, marginRight: -14 },
  underlined: { textDecorationLine: 'underline' },
}));
