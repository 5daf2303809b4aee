import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

interface KeyboardAvoiderProps {
  /** The children's home bar padding, which the keyboard may cover. */
  bottomInset: number;
  children: ReactNode;
}

export function KeyboardAvoider({ bottomInset, children }: KeyboardAvoiderProps): ReactElement {
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView measures from its parent, so it needs the height of headers and banners above it.
  const [windowOffset, setWindowOffset] = useState(0);
  return (
    <View
      ref={containerRef}
      style={styles.fill}
      onLayout={() => containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y))}
    >
      {/* Android needs padding too, because the keyboard does not resize an edge-to-edge window. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset - bottomInset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
