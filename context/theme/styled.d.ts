import 'styled-components/native';
import type { AppTheme } from './tokens';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  export interface DefaultTheme extends AppTheme {}
}
