import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/dimensions';
import { useHasLargeText } from '../../hooks/useLayoutSize';
import { DetailsText } from './DetailsText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Longer text would take over three lines beside a status on a phone. */
const MAX_TEXT_LENGTH_BESIDE_STATUS = 60;

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A status or a value. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** A button or switch, placed beside the pressable area rather than inside it. */
  control?: ReactNode;
  hidesChevron?: boolean;
  /** Moves `trailing` under the text in a narrow row. By default, the text's length decides. */
  hasLongText?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  control,
  hidesChevron,
  hasLongText = title.length + (subtitle?.length ?? 0) > MAX_TEXT_LENGTH_BESIDE_STATUS,
  onPress,
}: ListRowProps): ReactNode {
  const needsFullWidth = useHasLargeText() || hasLongText;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, needsFullWidth && styles.wideText]}>
          <DetailsText variant="bodyStrong">{title}</DetailsText>
          {subtitle ? <DetailsText>{subtitle}</DetailsText> : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {onPress && !trailing && !control && !hidesChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET.field,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // A status that would leave the text too little room moves under it.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },
  wideText: { flexBasis: 220 },
  trailing: { maxWidth: '100%' },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
});
