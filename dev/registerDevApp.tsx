import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { Adapters } from '@/services/adapters';
import { DevOverlay } from './controls/DevOverlay';

export function registerDevApp(adapters: Adapters): void {
  registerRootComponent(() => (
    <DevOverlay>
      <App adapters={adapters} />
    </DevOverlay>
  ));
}
