import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Segments } from '@/components/Segments';
import { reportFailure } from '@/components/Toast';
import { chooseAppearance, useAppearance, type Appearance } from '@/store/appearance';

const LABELS: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceCard(): ReactNode {
  return (
    <Card title="Appearance" description="For this device.">
      <Segments
        label="Appearance"
        labels={LABELS}
        value={useAppearance()}
        onChange={(appearance) => reportFailure(chooseAppearance(appearance))}
      />
    </Card>
  );
}
