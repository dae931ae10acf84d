import type { Day, DayRange } from '@tracker/core/values/days';
import type { PeriodUnit } from '@tracker/core/values/periods';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Tap } from '@/components/Tap';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { periodCaption, periodName } from './period-words';

interface PeriodStepperProps {
  unit: PeriodUnit;
  period: DayRange;
  today: Day;
  onStep(steps: number): void;
  onToday(): void;
}

export function PeriodStepper({ unit, period, today, onStep, onToday }: PeriodStepperProps): ReactNode {
  const name = periodName(unit, period, today);
  return (
    <View style={layout.row}>
      <Button
        label={`Previous ${unit}`}
        icon="chevron-back"
        iconOnly
        kind="outline"
        onPress={() => onStep(-1)}
      />
      <Tap aria-label={`${name}. Go to today`} style={styles.name} onPress={onToday}>
        <AppText variant="strong" style={layout.centered}>
          {name}
        </AppText>
        <AppText variant="caption" tone="quiet" style={layout.centered}>
          {periodCaption(unit, period, today)}
        </AppText>
      </Tap>
      <Button
        label={`Next ${unit}`}
        icon="chevron-forward"
        iconOnly
        kind="outline"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, justifyContent: 'center', minHeight: SIZE.target } });
