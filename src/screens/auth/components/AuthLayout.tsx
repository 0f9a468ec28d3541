import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Chip } from '../../../components/common/Chip';
import { Logo } from '../../../components/common/Logo';
import { Text } from '../../../components/common/Text';
import { LANGUAGE_OPTIONS } from '../../../constants/languages';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { usePreferencesStore } from '../../../store/preferencesStore';

interface AuthLayoutProps {
  title: string;
  introduction: string;
  children: ReactNode;
}

function BrandPanel(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="banner" style={[styles.brandPanel, { backgroundColor: colors.primary }]}>
      <Logo size={200} />
      <Text variant="display" color="onPrimary" style={styles.tagline}>
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

/** The frame of the screens that come before a department is open. */
export function AuthLayout({ title, introduction, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = usePreferencesStore(state => state.language);
  const isExpanded = useLayoutSize() === 'expanded';

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      {isExpanded && <BrandPanel />}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={48} />
            <Text variant="title" allowFontScaling={false} style={styles.fill}>
              Tocsin
            </Text>
            {LANGUAGE_OPTIONS.filter(({ value }) => value !== language).map(({ value, label }) => (
              <Chip
                key={value}
                icon="web"
                label={label}
                onPress={() => usePreferencesStore.setState({ language: value })}
              />
            ))}
          </View>
          {!isExpanded && <Text variant="secondaryMedium">{t('auth.tagline')}</Text>}
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="onSurfaceVariant">{introduction}</Text>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  brandPanel: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 48 },
  tagline: { maxWidth: 480, textAlign: 'center' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: 16,
    padding: 20,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { gap: 6, paddingTop: 20, paddingBottom: 4 },
});
