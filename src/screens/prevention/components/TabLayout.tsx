import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface TabLayoutProps {
  searchBar: ReactNode;
  chips?: ReactNode;
  children: ReactNode;
}

export function TabLayout({ searchBar, chips, children }: TabLayoutProps): ReactNode {
  const isExpanded = useLayoutSize() === 'expanded';
  return (
    <>
      <View style={[styles.toolbar, isExpanded && styles.row]}>
        <View style={isExpanded && styles.search}>{searchBar}</View>
        {chips}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 12, paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  search: { width: '40%' },
});
