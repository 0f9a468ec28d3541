import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ErrorScrollContext, useErrorScroll } from '../../hooks/useErrorScroll';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view, for a child that is a virtualized list. */
  containsList?: boolean;
  children: ReactNode;
}

/** A bottom sheet on phones and a dialog on wider screens. */
export function SheetFrame({
  title,
  onClose,
  footer,
  containsList,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const errorScroll = useErrorScroll(scrollRef);
  const isCompact = useLayoutSize() === 'compact';

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ErrorScrollContext value={errorScroll}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.overlay,
            !isCompact && styles.centered,
            { backgroundColor: colors.backdrop, paddingTop: insets.top + 24 },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <View
            style={[
              isCompact ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
              containsList && styles.fixedHeight,
              { backgroundColor: colors.background },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {containsList ? (
              <View style={[styles.content, styles.listContent]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                ref={scrollRef}
              >
                <View ref={errorScroll.contentRef} collapsable={false} style={styles.content}>
                  {children}
                </View>
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </ErrorScrollContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialog: { flexShrink: 1, width: 480, marginBottom: 24, borderRadius: RADIUS.sheet },
  fixedHeight: { height: 640 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: 6,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
  listContent: { flex: 1, gap: 12, paddingBottom: 0 },
  footer: { gap: 12, padding: 16, paddingTop: 8 },
});
