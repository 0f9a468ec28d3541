import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { THEMES } from '../../constants/themes';
import { IconButton } from '../common/IconButton';
import { Overlay } from '../common/Overlay';
import { Text } from '../common/Text';
import { ConfirmationHost } from '../ConfirmationHost';

interface ViewerFrameProps {
  title: string;
  headerActions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A full-screen modal, dark in both themes. It is open while mounted. */
export function ViewerFrame({
  title,
  headerActions,
  onClose,
  children,
}: ViewerFrameProps): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <ThemeProvider theme={THEMES.dark}>
        <StatusBar barStyle="light-content" />
        <GestureHandlerRootView style={[styles.frame, safeArea]}>
          <View style={styles.header}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {headerActions}
          </View>
          {children}
        </GestureHandlerRootView>
        <ConfirmationHost />
      </ThemeProvider>
    </Overlay>
  );
}

export function ViewerFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

/** Centres a state that replaces the file. Without children it shows a spinner. */
export function ViewerMessage({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.column, styles.message]}>
      {children ?? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={THEMES.dark.colors.onSurface}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: THEMES.dark.colors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 6 },
  title: { flex: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: 12, padding: 16 },
  message: { flex: 1, justifyContent: 'center' },
});
