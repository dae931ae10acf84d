import { jobDate, type Job } from '@tracker/core/records/job';
import { suggestClients } from '@tracker/core/reports/past-clients';
import { describeDay } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Tap } from '@/components/Tap';
import { currentLedger } from '@/store/actions';
import { currentDay } from '@/store/today';
import { controlSurface, layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

export interface SuggestionsHandle {
  /** Empty text hides the list. */
  suggestFor(typed: string): void;
}

interface ClientSuggestionsProps {
  ref: Ref<SuggestionsHandle>;
  /** Hears the picked client's latest job. */
  onPick(latest: Job): void;
}

const MOST_SUGGESTIONS = 3;

/** Holds its own state, so that a keystroke renders this list and not the form. */
export function ClientSuggestions({ ref, onPick }: ClientSuggestionsProps): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  useImperativeHandle(ref, () => ({ suggestFor: setTyped }), []);
  const clients = suggestClients(currentLedger(), typed, MOST_SUGGESTIONS);
  if (clients.length === 0) return null;
  return (
    <View role="group" aria-label="Past clients" style={styles.list}>
      {clients.map(({ uses, latest }, index) => {
        const history = `${counted(uses, 'job')} · ${describeDay(jobDate(latest), currentDay())}`;
        return (
          <Tap
            key={index}
            aria-label={`${latest.client}, ${history}`}
            style={[styles.suggestion, index > 0 && styles.ruled]}
            onPress={() => {
              setTyped('');
              onPick(latest);
            }}
          >
            <AppText variant="label" tone="brand" numberOfLines={1} style={layout.shrink}>
              {latest.client}
            </AppText>
            <AppText variant="caption" tone="quiet" numberOfLines={1}>
              {latest.address ? `${history} · ${latest.address}` : history}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  list: { ...controlSurface(palette), marginTop: -10, backgroundColor: palette.band },
  suggestion: {
    justifyContent: 'center',
    minHeight: SIZE.target + 2,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  ruled: { borderTopWidth: 1, borderColor: palette.hairline },
}));
