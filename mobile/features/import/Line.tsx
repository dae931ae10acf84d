import { jobDate, jobPlace, type Job } from '@tracker/core/records/job';
import { formatDay } from '@tracker/core/values/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout, themed } from '@/styles/theme';
import type { Tone } from '@/styles/tokens';

interface LineProps {
  title: string;
  detail: string;
  figure: string;
  underFigure?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function jobDetail(job: Job): string {
  return [formatDay(jobDate(job)), jobPlace(job)].filter(Boolean).join(' · ');
}

/** A job or an entry in a card, under a hairline. */
export function Line({ title, detail, figure, underFigure, tone = 'brand', children }: LineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View accessible style={layout.pair}>
        <View style={layout.grow}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="quiet" numberOfLines={3}>
            {detail}
          </AppText>
        </View>
        <View style={styles.figures}>
          <AppText variant="label" tone={tone}>
            {figure}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {underFigure}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: { gap: 8, paddingTop: 12, borderTopWidth: 1, borderColor: palette.hairline },
  figures: { alignItems: 'flex-end' },
}));
