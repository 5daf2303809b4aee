import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon, type IconComponent } from './Icon';
import { SwipeActionContext } from './SwipeActionContext';
import { Text } from './Text';
import { spacing, useTheme, type Tone } from './theme';

interface SwipeRowProps {
  /** Shown behind the row, and offered to screen readers as an action of the Row. */
  label: string;
  icon: IconComponent;
  tone?: Tone;
  /** Called when the row is released after a swipe to the left. */
  onAction: () => void;
  disabled?: boolean;
  /** Renders one pressable Row, at any depth. */
  children: ReactNode;
}

const activationDistance = 12;
const actionDistance = 96;

export function SwipeRow({
  label,
  icon,
  tone = 'critical',
  onAction,
  disabled,
  children,
}: SwipeRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX(-activationDistance)
    .failOffsetY([-activationDistance, activationDistance])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -actionDistance) onAction();
      Animated.timing(translateX, { toValue: 0, duration: 180, useNativeDriver: true }).start(() =>
        setIsSwiping(false),
      );
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.action, { backgroundColor: tones[tone].color }]}
          >
            <Icon icon={icon} color={colors.onTone} />
            <Text variant="label" style={{ color: colors.onTone }}>
              {label}
            </Text>
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX }] }}>
          <SwipeActionContext value={disabled ? null : { label, isSwiping, onAction }}>
            {children}
          </SwipeActionContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
