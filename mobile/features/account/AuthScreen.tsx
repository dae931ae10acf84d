import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import icon from '@/assets/icon-192.png';
import { AppText } from '@/components/AppText';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';

interface AuthScreenProps {
  title: string;
  intro: string;
  children: ReactNode;
}

export function AuthScreen({ title, intro, children }: AuthScreenProps): ReactNode {
  return (
    <Screen>
      <Page>
        <View style={styles.brand}>
          <Image aria-hidden source={icon} style={styles.icon} />
          <AppText variant="strong" tone="quiet">
            Commission Tracker
          </AppText>
        </View>
        <View>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText tone="quiet">{intro}</AppText>
        </View>
        {children}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 24, marginBottom: 4 },
  icon: { width: 48, height: 48, borderRadius: 12 },
});
