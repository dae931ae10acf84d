import { commissionSentence, explainPay, owedLabel } from '@tracker/core/documents/pay-text';
import { payOf, profitOf, type Pay, type PayInput } from '@tracker/core/rules/pay';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Band } from '@/components/Band';
import type { FigureData } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { useMoney } from '@/components/money-context';
import { Tap } from '@/components/Tap';
import { ValueRows } from '@/components/ValueRows';
import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

interface PayPanelProps {
  label: string;
  /** Or what stands in the way of working it out. */
  job: PayInput | string;
  children?: ReactNode;
}

function PanelFigure({ label, value, tone, isMain }: FigureData & { isMain?: boolean }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="caption" tone="quiet">
        {label}
      </AppText>
      <AppText
        variant={isMain ? 'section' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={1.4}
        style={!isMain && styles.lesser}
      >
        {value}
      </AppText>
    </View>
  );
}

function PayLines({ job }: { job: PayInput & Pay }): ReactNode {
  const money = useMoney();
  const { height } = useWindowDimensions();
  const rows = explainPay(job, money).map(({ name, label, amount }): FigureData =>
    name === 'due'
      ? {
          label: owedLabel(amount),
          value: money.format(Math.abs(amount)),
          tone: amount < 0 ? 'bad' : 'brand',
        }
      : { label, value: money.format(amount) },
  );
  return (
    <ScrollView tabIndex={0} style={{ maxHeight: height * 0.45 }} contentContainerStyle={styles.lines}>
      <ValueRows rows={rows} />
    </ScrollView>
  );
}

/** Commission and profit. Where there is more to a job's pay, also what is due, and every line on a tap. */
export function PayPanel({ label, job: input, children }: PayPanelProps): ReactNode {
  const money = useMoney();
  const [isOpen, setIsOpen] = useState(false);
  const job = typeof input === 'string' ? null : { ...input, ...payOf(input) };
  const owes = job !== null && job.dueAmount !== job.commissionAmount;
  const hasLines = job !== null && (owes || job.taxAmount + job.feeAmount + job.tip > 0);
  const sentence = (
    <AppText
      variant="secondary"
      tone={job ? 'quiet' : 'bad'}
      maxFontSizeMultiplier={1.4}
      style={layout.shrink}
    >
      {job ? commissionSentence(job, money) : String(input)}
    </AppText>
  );

  function toggle(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Band isFooter label={label}>
      {children}
      <View style={styles.figures}>
        <PanelFigure
          isMain
          label="Commission"
          tone="brand"
          value={job ? money.format(job.commissionAmount) : '—'}
        />
        {owes && (
          <PanelFigure
            isMain
            label={owedLabel(job.dueAmount)}
            tone={job.dueAmount < 0 ? 'bad' : 'good'}
            value={money.format(Math.abs(job.dueAmount))}
          />
        )}
        <PanelFigure
          label="Profit"
          tone={job && profitOf(job) < 0 ? 'bad' : 'plain'}
          value={job ? money.format(profitOf(job)) : '—'}
        />
      </View>
      {hasLines && isOpen && <PayLines job={job} />}
      {hasLines ? (
        <Tap
          aria-label={isOpen ? 'Hide the lines' : 'Show every line'}
          aria-expanded={isOpen}
          style={styles.opener}
          onPress={toggle}
        >
          {sentence}
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={20} />
        </Tap>
      ) : (
        sentence
      )}
    </Band>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: -4,
  },
  lesser: { marginTop: 3 },
  lines: { paddingVertical: 8 },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: SIZE.target,
    marginVertical: -4,
  },
});
