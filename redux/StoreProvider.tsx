import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '@/context/services';
import { loadStore, type AppStore } from './store';

/** Renders nothing until the preferences are read, so the first frame has the right theme. */
export function StoreProvider({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void loadStore(keyValueStore).then(setStore);
  }, [keyValueStore]);

  return store ? <Provider store={store}>{children}</Provider> : null;
}
