import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { ErrorScrollContext, useErrorScroll } from '../../hooks/useErrorScroll';
import { useIsShortWindow, useLayoutSize } from '../../hooks/useLayoutSize';
import { IconButton } from './IconButton';
import { Backdrop, Overlay } from './Overlay';
import { Text } from './Text';

const WINDOW_MARGIN = 16;
const ENTRANCE_OFFSETS = { sheet: 120, dialog: 12 };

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
  const isFooterPinned = !useIsShortWindow() || containsList;
  const entrance = useEntranceProgress();
  const translateY = entrance.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_OFFSETS[isCompact ? 'sheet' : 'dialog'], 0],
  });

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: entrance }]}
      />
      <ErrorScrollContext value={errorScroll}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.overlay,
            !isCompact && styles.centered,
            { paddingTop: insets.top + WINDOW_MARGIN },
          ]}
        >
          <Backdrop onPress={onClose} />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              isCompact
                ? [styles.sheet, { paddingBottom: insets.bottom }]
                : [styles.dialog, { marginBottom: insets.bottom + WINDOW_MARGIN }],
              containsList && styles.fixedHeight,
              { backgroundColor: colors.background, transform: [{ translateY }] },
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
                  {!isFooterPinned && footer}
                </View>
              </ScrollView>
            )}
            {footer && isFooterPinned ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </ErrorScrollContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialog: { flexShrink: 1, width: 480, borderRadius: RADIUS.sheet },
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
