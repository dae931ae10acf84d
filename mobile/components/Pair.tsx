import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/styles/theme';

/** Fields side by side, each with an equal share of the width. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={layout.pair}>
      {Children.map(children, (child) => child && <View style={layout.grow}>{child}</View>)}
    </View>
  );
}
