import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailsText } from '../components/common/DetailsText';
import { IconButton } from '../components/common/IconButton';
import { Text } from '../components/common/Text';
import { useHasLargeText } from '../hooks/useLayoutSize';
import { ScreenFrameContext } from './screenFrameContext';

/** The header does not scroll, so it must leave room for the content. */
const MAX_FONT_SCALE = 1.5;

export interface ScreenHeaderProps {
  title: string;
  /** Grey text above the title. */
  overline?: string;
  subtitle?: string;
  headerActions?: ReactNode;
  backIcon?: 'arrow-left' | 'close';
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  headerActions,
  backIcon = 'arrow-left',
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTopLevel } = useContext(ScreenFrameContext);
  const hasLargeText = useHasLargeText();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={[styles.header, hasLargeText && styles.wrappingHeader]}>
      {!isTopLevel && (
        <View style={styles.back}>
          <IconButton icon={backIcon} label={t('common.back')} onPress={navigation.goBack} />
        </View>
      )}
      <View style={[styles.titles, hasLargeText && { minWidth: isTopLevel ? '70%' : '50%' }]}>
        {overline ? (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={isTopLevel ? 'title' : 'heading'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <DetailsText maxFontSizeMultiplier={MAX_FONT_SCALE}>{subtitle}</DetailsText>
        ) : null}
      </View>
      {headerActions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 64, paddingVertical: 8 },
  back: { marginLeft: -12 },
  titles: { flex: 1, paddingVertical: 4 },
  wrappingHeader: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});
