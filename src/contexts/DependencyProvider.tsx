import { createContext, use, useMemo, type ReactNode } from 'react';

import type { AppDependencies } from '@/dependencies';
import type { Stores } from '@/stores/createStores';

interface DependencyContextValue {
  dependencies: AppDependencies;
  stores: Stores;
}

const DependencyContext = createContext<DependencyContextValue | null>(null);

interface DependencyProviderProps extends DependencyContextValue {
  children: ReactNode;
}

export function DependencyProvider({ dependencies, stores, children }: DependencyProviderProps) {
  const value = useMemo(() => ({ dependencies, stores }), [dependencies, stores]);
  return <DependencyContext value={value}>{children}</DependencyContext>;
}

function useDependencyContext(): DependencyContextValue {
  const value = use(DependencyContext);
  if (!value) throw new Error('DependencyContext has no DependencyProvider above this component.');
  return value;
}

export function useDependencies(): AppDependencies {
  return useDependencyContext().dependencies;
}

export function useStores(): Stores {
  return useDependencyContext().stores;
}
