import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { Segments } from '@/components/Segments';
import { setPreferences, usePreference, type Appearance } from '@/store/preferences';

const LABELS: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceCard(): ReactNode {
  return (
    <Card title="Appearance" description="For this device.">
      <Segments
        label="Appearance"
        labels={LABELS}
        value={usePreference('appearance')}
        onChange={(appearance) => reportFailure(setPreferences({ appearance }))}
      />
    </Card>
  );
}
