import { TAB_LABELS, type Profile, type Tab } from '@tracker/core/records/profile';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { SwitchRow } from '@/components/SwitchRow';
import { updateRecord } from '@/store/record-actions';
import { layout } from '@/styles/theme';

export function NavigationCard({ profile }: { profile: Profile }): ReactNode {
  const { navOrder, hiddenTabs } = profile;

  function move(tab: Tab, places: number): void {
    const order = navOrder.filter((other) => other !== tab);
    order.splice(navOrder.indexOf(tab) + places, 0, tab);
    reportFailure(updateRecord('profile', profile, { navOrder: order }));
  }

  function setShown(tab: Tab, isShown: boolean): void {
    const others = hiddenTabs.filter((other) => other !== tab);
    reportFailure(updateRecord('profile', profile, { hiddenTabs: isShown ? others : [...others, tab] }));
  }

  return (
    <Card title="Tabs" description="Reorder or hide them. Settings always shows.">
      {navOrder.map((tab, index) => (
        <View key={tab} style={layout.row}>
          <View style={layout.grow}>
            <SwitchRow
              label={TAB_LABELS[tab]}
              spokenLabel={`Show ${TAB_LABELS[tab]}`}
              isOn={!hiddenTabs.includes(tab)}
              disabled={tab === 'settings'}
              onChange={(isShown) => setShown(tab, isShown)}
            />
          </View>
          {[-1, 1].map((places) => (
            <Button
              key={places}
              label={`Move ${TAB_LABELS[tab]} ${places < 0 ? 'up' : 'down'}`}
              icon={places < 0 ? 'arrow-up' : 'arrow-down'}
              iconOnly
              kind="outline"
              disabled={navOrder[index + places] === undefined}
              onPress={() => move(tab, places)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}
