import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  action?: ButtonProps;
  /** Further ways to go on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone="onTint" />
      </View>
      <AppText variant="section" style={layout.centered}>
        {title}
      </AppText>
      <AppText variant="secondary" tone="quiet" style={layout.centered}>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  empty: { alignItems: 'center', gap: 6, paddingVertical: 28, paddingHorizontal: SIZE.gutter },
  disc: {
    width: 60,
    height: 60,
    marginBottom: 6,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tint.brand,
  },
  action: { marginTop: 10 },
}));
