import type { ComponentType, ReactElement } from 'react';
import { PendingScreen } from '../components/common/ContentGate';
import { useObservable } from '../hooks/useObservable';
import { Observable } from '../services/Observable';
import type * as deferredScreens from './deferredScreens';

type DeferredScreens = typeof deferredScreens;

// React.lazy is no substitute: it caches a failed load, and shows its fallback even for a module that has loaded.
const screenModule = new Observable<DeferredScreens | 'loading' | 'failed'>('loading');
const placeholders = new Map<string, ComponentType<object>>();

export function loadDeferredScreens(): void {
  import('./deferredScreens').then(
    (screens) => screenModule.set(screens),
    () => screenModule.set('failed'),
  );
}

/** Returns a component, always the same one for `name`, that renders the screen once its code has loaded. */
export function getDeferredScreen<Name extends keyof DeferredScreens>(name: Name): DeferredScreens[Name] {
  function DeferredScreen(props: object): ReactElement {
    const screens = useObservable(screenModule);
    if (typeof screens === 'string')
      return <PendingScreen hasFailed={screens === 'failed'} onRetry={loadDeferredScreens} />;
    const LoadedScreen = screens[name] as ComponentType<object>;
    return <LoadedScreen {...props} />;
  }
  if (!placeholders.has(name)) placeholders.set(name, DeferredScreen);
  return placeholders.get(name) as DeferredScreens[Name];
}
