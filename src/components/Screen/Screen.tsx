import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { AppText } from '../AppText/AppText';
import { styles } from './Screen.styles';

interface ScreenProps {
  title: string;
  subtitle?: string;
  headerButton: ReactNode;
  children: ReactNode;
}

/** The header and the centred column. Children handle the bottom inset. */
export function Screen({
  title,
  subtitle,
  headerButton,
  children,
}: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[sharedStyles.fill, sharedStyles.column]}>
        <View style={[styles.header, { paddingTop: top }]}>
          <View style={styles.headerRow}>
            <View style={sharedStyles.fill}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText
                  variant="caption"
                  color={colors.headerText}
                  isTabular
                  numberOfLines={1}
                  ellipsizeMode="middle"
                >
                  {subtitle}
                </AppText>
              )}
            </View>
            {headerButton}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}
