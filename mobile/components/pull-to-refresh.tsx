import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/styles/theme';

export function usePullToRefresh(
  refresh?: () => Promise<void>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { brand } = usePalette().mark;
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[brand]}
      tintColor={brand}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
