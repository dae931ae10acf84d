import type { MoneyFormat } from '@tracker/core/values/money';
import { createContext, useContext } from 'react';

export const MoneyContext = createContext<MoneyFormat | null>(null);

/** The device's region with the account's currency. */
export function useMoney(): MoneyFormat {
  const money = useContext(MoneyContext);
  if (!money) throw new Error('useMoney needs a MoneyContext');
  return money;
}
