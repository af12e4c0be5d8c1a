import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStoreSelector } from '../../hooks/useStore';
import { selectHasOpenAlerts } from '../../redux/selectors';
import { Touchable } from '../Button/Touchable';
import { styles } from './Modal.styles';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';

/**
 * Holds a sheet or a dialog over a backdrop. iOS cannot present one modal while
 * it dismisses another, so a sheet that leads to a dialog keeps the same layer.
 */
export function ModalLayer({ label, onClose, children }: ModalWindowProps) {
  const isAnimated = !useReducedMotion();
  // A window opened later covers the alert overlay, so this one waits for it.
  const hasOpenAlerts = useStoreSelector(selectHasOpenAlerts);
  const [isWaiting, setIsWaiting] = useState(hasOpenAlerts);
  if (isWaiting && !hasOpenAlerts) {
    setIsWaiting(false);
  }

  useEffect(() => Keyboard.dismiss(), []);

  if (isWaiting) {
    return null;
  }
  return (
    <ModalWindow label={label} onClose={onClose} isAnimated={isAnimated}>
      <View
        collapsable={false}
        style={styles.backdrop}
        onAccessibilityEscape={onClose}
      >
        <Touchable
          role="none"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </View>
    </ModalWindow>
  );
}
