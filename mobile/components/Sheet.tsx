import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, themed } from '@/styles/theme';
import { SIZE, SPRING } from '@/styles/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Page } from './Page';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** A stray tap above the sheet would throw typing away, so it does nothing. */
  holdsTyping?: boolean;
  children: ReactNode;
}

const RISE = 80;

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, holdsTyping, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  // A link or the browser's Back can change the screen under it.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withSpring(0, SPRING.slide)), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* If a phone flattened this view, the area that closes the sheet would sink beneath it. */}
      <KeyboardAvoidingView
        collapsable={false}
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + SIZE.gutter }]}
      >
        <Animated.View style={[styles.sheet, { paddingBottom: bottom }, rising]}>
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="section" numberOfLines={2} style={layout.grow}>
              {title}
            </AppText>
            <Button label="Close" icon="close" iconOnly kind="text" onPress={onClose} />
          </View>
          <Page>{children}</Page>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        {!holdsTyping && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  outside: { ...StyleSheet.absoluteFill, zIndex: -1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZE.gutter,
    paddingRight: 8,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  footer: {
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
