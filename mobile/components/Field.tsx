import { useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RevealContext } from './Page';

export interface FieldHandle {
  /** Scrolls the field into view, and puts the cursor in it if it takes typing. */
  focus(): void;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** It shows its value, and takes no other. */
  isLocked?: boolean;
  ref?: Ref<FieldHandle>;
}

/** A label above a control, and its hint or error below. The control names itself to screen readers. */
export function Field({
  label,
  hint,
  error,
  isLocked,
  ref,
  onFocusRequest,
  children,
}: FieldProps & { onFocusRequest?(): void; children: ReactNode }): ReactNode {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useImperativeHandle(ref, () => ({
    focus() {
      onFocusRequest?.();
      if (view.current) reveal(view.current);
    },
  }));
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
        {isLocked && (
          <>
            {' '}
            <Icon name="lock-closed" size={13} tone="quiet" />
          </>
        )}
      </AppText>
      {children}
      {(error ?? hint) !== undefined && (
        <AppText role={error ? 'alert' : undefined} variant="secondary" tone={error ? 'bad' : 'quiet'}>
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
