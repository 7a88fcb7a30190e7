import { useRef } from 'react';
import { Animated, type GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';
import { HAS_NATIVE_DRIVER } from './_hooks/useAnimatedProgress';

const DISMISS_DISTANCE = 64;

type SheetHandleProps = { dragOffset: Animated.Value; onDismiss: () => void };

/** Sets `dragOffset` during a downward drag. Screen readers use the sheet's buttons instead. */
export function SheetHandle({ dragOffset, onDismiss }: SheetHandleProps) {
  const startY = useRef(0);
  const getDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(nativeEvent.pageY - startY.current, 0);

  function startDrag({ nativeEvent }: GestureResponderEvent) {
    startY.current = nativeEvent.pageY;
  }

  function cancelDrag() {
    Animated.timing(dragOffset, {
      toValue: 0,
      duration: 150,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }

  function finishDrag(event: GestureResponderEvent) {
    if (getDistance(event) >= DISMISS_DISTANCE) onDismiss();
    else cancelDrag();
  }

  return (
    <DragArea
      testID='sheet-handle'
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => dragOffset.setValue(getDistance(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={cancelDrag}>
      <Bar />
    </DragArea>
  );
}

// It overlaps the top of the title, which gives it the height of a touch target.
const DragArea = styled.View`
  position: absolute;
  top: 0;
  width: 100%;
  height: ${({ theme }) => theme.sizes.touchTarget}px;
  align-items: center;
`;

const Bar = styled.View`
  width: 40px;
  height: 4px;
  margin-top: 10px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;
