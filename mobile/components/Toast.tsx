import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { reportFailure } from './errors';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { dismissToast, toast, useToastMessage } from './toast-messages';

/** Each screen has one above its foot. It takes room of its own there, so it covers nothing. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const isInFront = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  const message = useToastMessage((shown) => (isInFront ? shown : null));
  const { undo, view } = message ?? {};
  return (
    <View role="status">
      {message && (
        <Snackbar
          visible
          // Paper's own timer wouldn't start again for a message that replaces another.
          duration={Infinity}
          onDismiss={dismissToast}
          elevation={0}
          accessibilityLiveRegion="none"
          wrapperStyle={styles.wrapper}
          style={[styles.toast, message.isFailure && styles.failure]}
          contentStyle={styles.content}
        >
          <View style={styles.line}>
            <Icon name={message.isFailure ? 'alert-circle' : 'checkmark-circle'} size={20} tone="onSolid" />
            <AppText variant="label" tone="onSolid" style={styles.text}>
              {message.text}
            </AppText>
            {(undo ?? view) && (
              <Tap
                style={styles.undo}
                onPress={() => {
                  dismissToast();
                  if (undo) reportFailure(undo.action().then(() => toast(undo.done)));
                  else view?.();
                }}
              >
                <AppText variant="strong" tone="onSolid" style={styles.underlined}>
                  {undo ? 'Undo' : 'View'}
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
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: {
    margin: 0,
    minHeight: SIZE.target,
    borderRadius: 0,
    backgroundColor: palette.solid.good,
  },
  failure: { backgroundColor: palette.solid.bad },
  content: { marginHorizontal: SIZE.gutter, marginVertical: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZE.target },
  text: { flex: 1, paddingVertical: 8 },
  undo: { minHeight: SIZE.target, justifyContent: 'center', paddingHorizontal: 14, marginRight: -14 },
  underlined: { textDecorationLine: 'underline' },
}));
