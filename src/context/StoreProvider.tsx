import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { subscribeToDevice } from '../store/connectivityEffects';
import { createStore, type AppStore } from '../store/createStore';
import { useDependencies } from './DependenciesContext';

/** Renders `children` once the persisted state and the token are loaded. */
export function StoreProvider({ children }: PropsWithChildren) {
  const dependencies = useDependencies();
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    createStore(dependencies).then(setStore);
  }, [dependencies]);

  useEffect(
    () => store?.dispatch(subscribeToDevice(dependencies.connectivity)),
    [dependencies, store],
  );

  return store ? <Provider store={store}>{children}</Provider> : null;
}
