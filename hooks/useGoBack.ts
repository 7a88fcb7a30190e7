import { useNavigation } from '@react-navigation/native';

/** Closes the calling screen. A second call does nothing, so a double tap closes only one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
