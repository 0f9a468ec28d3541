import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow, useLayoutSize } from '../../../hooks/useLayoutSize';

interface TabLayoutProps {
  searchBar: ReactNode;
  chips?: ReactNode;
  children: ReactNode;
}

export function TabLayout({ searchBar, chips, children }: TabLayoutProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const isOneRow = useLayoutSize() === 'expanded' || isShortWindow;
  return (
    <>
      <View style={[styles.toolbar, isOneRow && styles.row]}>
        <View style={isOneRow && styles.search}>{searchBar}</View>
        {chips}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 12, paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  search: { width: '40%', minWidth: 330 },
});
