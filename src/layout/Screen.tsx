import { useContext, useRef, useState, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type Action } from '../components/common/Button';
import { OfflineBanner } from '../components/OfflineBanner';
import { useAppTheme } from '../hooks/useAppTheme';
import { ErrorScrollContext, useErrorScroll } from '../hooks/useErrorScroll';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { MainActionContext } from '../hooks/useMainAction';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useScreenFocus } from '../hooks/useScreenFocus';
import { FloatingButton } from './FloatingButton';
import { ScreenFrameContext } from './screenFrameContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const MAX_WIDTHS = { narrow: 680, standard: 1240, full: undefined };

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the header while the content scrolls: search, tabs, filters. */
  toolbar?: ReactNode;
  /** "Add": a floating button on phones, and a header button on wider screens. */
  addAction?: Action;
  /** Pinned at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** Omits the scroll view, for a child that scrolls or fills the screen, such as a list or map. */
  containsList?: boolean;
  canRefresh?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

export function Screen({
  toolbar,
  addAction,
  footer,
  containsList,
  canRefresh = true,
  scrollRef: givenScrollRef,
  width = 'standard',
  headerActions,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = givenScrollRef ?? ownScrollRef;
  const errorScroll = useErrorScroll(scrollRef);
  const isCompact = useLayoutSize() === 'compact';
  const bottomInset = useContext(ScreenFrameContext).hasBottomBar ? 0 : insets.bottom;
  const column = [
    styles.column,
    { maxWidth: MAX_WIDTHS[width], paddingHorizontal: isCompact ? 16 : 24 },
  ];
  const [isMainActionInContent, setIsMainActionInContent] = useState(false);
  const hasFloatingButton = addAction !== undefined && isCompact;
  const hasTrailingFooter = !isCompact && width !== 'narrow';
  const content = (
    <MainActionContext value={setIsMainActionInContent}>{children}</MainActionContext>
  );
  useScreenFocus();

  return (
    <ErrorScrollContext value={errorScroll}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.fill,
          { paddingTop: insets.top + (isCompact ? 0 : 8), paddingRight: insets.right },
        ]}
      >
        <View style={column}>
          <ScreenHeader
            {...headerProps}
            headerActions={
              <>
                {headerActions}
                {addAction && !isCompact && (
                  <Button
                    icon="plus"
                    variant={isMainActionInContent ? 'outlined' : 'filled'}
                    {...addAction}
                  />
                )}
              </>
            }
          />
          <OfflineBanner />
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        </View>

        <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
          {containsList ? (
            <View style={[column, styles.fill]}>{content}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              // Lets a keyboard scroll content that has no control.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={canRefresh ? <RefreshControl {...pullToRefresh} /> : undefined}
              keyboardDismissMode="interactive"
            >
              <View
                ref={errorScroll.contentRef}
                collapsable={false}
                style={[column, styles.content, hasFloatingButton && styles.clearOfFloatingButton]}
              >
                {content}
              </View>
            </ScrollView>
          )}
          {hasFloatingButton && <FloatingButton isNeutral={isMainActionInContent} {...addAction} />}
        </View>

        {footer ? (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.outlineVariant,
                paddingBottom: bottomInset,
              },
            ]}
          >
            <View style={column}>
              <View style={[styles.footerContent, hasTrailingFooter && styles.trailingFooter]}>
                {footer}
              </View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </ErrorScrollContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { gap: 12, paddingBottom: 12 },
  content: { gap: 16, paddingBottom: 24 },
  clearOfFloatingButton: { paddingBottom: 88 },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: 12, paddingVertical: 12 },
  trailingFooter: { alignSelf: 'flex-end', width: 440, maxWidth: '100%' },
});
