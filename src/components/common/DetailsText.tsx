import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitDetails } from '../../utils/text';
import { Text } from './Text';

const SEPARATOR_WIDTH = 12;

interface DetailsTextProps extends Omit<ComponentProps<typeof Text>, 'style'> {
  /** One or more lines, each built by `joinDetails`. */
  children: string;
}

/** Wraps between details. Each dot hangs before its detail, so the start of a line clips it. */
export function DetailsText({
  children,
  variant = 'secondary',
  ...otherProps
}: DetailsTextProps): ReactNode {
  const textProps = { variant, ...otherProps };
  if (splitDetails(children).length === 1) return <Text {...textProps}>{children}</Text>;

  return children.split('\n').map((line, lineIndex) => (
    <View key={lineIndex} style={styles.line}>
      {splitDetails(line).map((detail, index) => (
        <View key={index} style={styles.detail}>
          {index > 0 && (
            <Text {...textProps} accessible={false} style={styles.separator}>
              ·
            </Text>
          )}
          <Text {...textProps}>{detail}</Text>
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SEPARATOR_WIDTH, overflow: 'hidden' },
  detail: { maxWidth: '100%' },
  separator: {
    position: 'absolute',
    left: -SEPARATOR_WIDTH,
    width: SEPARATOR_WIDTH,
    textAlign: 'center',
  },
});
