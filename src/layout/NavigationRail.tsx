import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Logo } from '../components/common/Logo';
import type { NavigationItem } from '../navigation/routeDefinition';
import { CapsuleItem } from './CapsuleItem';

export function NavigationRail({ items }: { items: NavigationItem[] }): ReactNode {
  return (
    <ScrollView
      style={styles.rail}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    >
      <View style={styles.logo}>
        <Logo size={40} />
      </View>
      {items.map(item => (
        <CapsuleItem key={item.routeName} item={item} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { width: 112 },
  content: { padding: 4 },
  logo: { alignItems: 'center', paddingVertical: 16 },
});
