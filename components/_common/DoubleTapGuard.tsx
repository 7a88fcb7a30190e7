import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import type { GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';

export const DOUBLE_TAP_TIMEOUT_MS = 350;
/** The maximum distance, on each axis, between the two taps of a double tap. */
const DOUBLE_TAP_SLOP = 24;

type Point = { x: number; y: number };
type TapFilter = (event?: GestureResponderEvent) => boolean;

const TapFilterContext = createContext<TapFilter>(() => true);

/** Returns a function that records a tap, and returns false for the second of a double tap. */
export function useAcceptTap(): TapFilter {
  return useContext(TapFilterContext);
}

/**
 * Blocks touches around each accepted tap for DOUBLE_TAP_TIMEOUT_MS, so that a second tap reaches
 * neither the same control nor the screen, sheet or row that has replaced it.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [blockedPoint, setBlockedPoint] = useState<Point | null>(null);
  // A second tap can be dispatched before TouchBlocker has rendered.
  const blockedPointRef = useRef<Point | null>(null);

  const acceptTap = useCallback<TapFilter>((event) => {
    const point = getTapPoint(event);
    if (!point) return true;
    if (blockedPointRef.current && isWithinSlop(point, blockedPointRef.current)) return false;
    blockedPointRef.current = point;
    setBlockedPoint(point);
    return true;
  }, []);

  // The timeout starts after the render, so a slow screen cannot use it up.
  useEffect(() => {
    if (!blockedPoint) return;
    const timer = setTimeout(() => {
      blockedPointRef.current = null;
      setBlockedPoint(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedPoint]);

  return (
    <TapFilterContext value={acceptTap}>
      <Container>
        {children}
        {blockedPoint && (
          <TouchBlocker
            collapsable={false}
            style={{
              left: blockedPoint.x - DOUBLE_TAP_SLOP,
              top: blockedPoint.y - DOUBLE_TAP_SLOP,
            }}
          />
        )}
      </Container>
    </TapFilterContext>
  );
}

/** Returns null for a press without coordinates, as from a keyboard. */
function getTapPoint(event?: GestureResponderEvent): Point | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : null;
}

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

const Container = styled.View`
  flex: 1;
  overflow: hidden;
`;

const TouchBlocker = styled.View`
  position: absolute;
  width: ${2 * DOUBLE_TAP_SLOP}px;
  height: ${2 * DOUBLE_TAP_SLOP}px;
`;
