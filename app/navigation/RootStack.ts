import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();
