import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { cardSurface, layout, themed } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';

interface CardProps {
  title?: string;
  description?: string;
  /** Stands to the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** What a card's padding and border take from its width. */
export const CARD_INSET = 2 * (SIZE.cardPadding + 1);

export function Card({ title, description, action, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={styles.card}>
      <PaperCard.Content style={styles.content}>
        {title !== undefined && (
          <View style={layout.row}>
            <View style={layout.grow}>
              <AppText role="heading" aria-level={2} variant="strong">
                {title}
              </AppText>
              {description !== undefined && (
                <AppText variant="secondary" tone="quiet">
                  {description}
                </AppText>
              )}
            </View>
            {action}
          </View>
        )}
        {children}
      </PaperCard.Content>
    </PaperCard>
  );
}

const useStyles = themed((palette) => ({
  card: cardSurface(palette),
  content: { padding: SIZE.cardPadding, gap: 12 },
}));
