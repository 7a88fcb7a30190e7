import { View, type ViewProps } from 'react-native';

/** While inert, its content is out of reach of screen readers and the keyboard. */
export function InertView({ isInert, ...props }: ViewProps & { isInert: boolean }) {
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  // Without collapsable={false}, toggling would reparent every native child view.
  return <View collapsable={false} {...inertProps} {...props} />;
}
