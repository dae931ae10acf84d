import type { ReactNode } from 'react';

import { NextFrame } from '@/components/NextFrame';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { AccountCard } from '@/features/settings/AccountCard';
import { AppearanceCard } from '@/features/settings/AppearanceCard';
import { ExportCard } from '@/features/settings/ExportCard';
import { ImportCard } from '@/features/settings/ImportCard';
import { JobTypesCard } from '@/features/settings/JobTypesCard';
import { NavigationCard } from '@/features/settings/NavigationCard';
import { PayTermsCard } from '@/features/settings/PayTermsCard';
import { ProfileCard } from '@/features/settings/ProfileCard';
import { RemindersCard } from '@/features/settings/RemindersCard';
import { useWhileFocused } from '@/store/hooks';

export function SettingsScreen(): ReactNode {
  const profile = useWhileFocused((state) => state.ledger.profile);
  return (
    <Screen isTab title="Settings">
      <Page>
        <ProfileCard profile={profile} />
        <PayTermsCard />
        <NextFrame>
          <JobTypesCard />
          <RemindersCard profile={profile} />
          <NavigationCard profile={profile} />
          <AppearanceCard />
          <ImportCard />
          <ExportCard />
          <AccountCard email={profile.email} />
        </NextFrame>
      </Page>
    </Screen>
  );
}
