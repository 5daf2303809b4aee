import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Text } from './Text';
import { radii, sizes, spacing, useTheme } from './theme';
import { useSideInsets } from './useSideInsets';

export interface SheetPanelProps {
  visible: boolean;
  title: string;
  /** Called for Back, the close button and a tap outside. Set `visible` to false in it. */
  onClose: () => void;
  /** Padded, and pinned below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  /** Not padded: rows span the width, and other content goes in `<Stack paddingHorizontal="lg">`. */
  children?: ReactNode;
}

const slideDistance = 120;

export function SheetPanel({ visible, title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sideInsets = useSideInsets();
  const [translateY] = useState(() => new Animated.Value(slideDistance));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: visible ? 0 : slideDistance,
      duration: 250,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY, visible]);

  return (
    <View
      style={[
        styles.scrim,
        sideInsets,
        { backgroundColor: colors.scrim, pointerEvents: visible ? 'auto' : 'none' },
      ]}
    >
      <KeyboardAvoider bottomInset={insets.bottom}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + spacing.md,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <Text variant="headline" heading style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" tone="neutral" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, fontSize: 18, lineHeight: 24 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
