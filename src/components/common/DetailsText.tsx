import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { splitDetails } from '../../utils/text';
import { Text } from './Text';

const SEPARATOR_WIDTH = 12;

interface DetailsTextProps extends Omit<ComponentProps<typeof Text>, 'style'> {
  children: string;
}

/** Each dot hangs before its detail, so the start of a wrapped line clips it. */
function DetailsLine({ children, ...textProps }: DetailsTextProps): ReactNode {
  const width = SEPARATOR_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.line, { columnGap: width }]}>
      {splitDetails(children).map((detail, index) => (
        <View key={index} style={styles.detail}>
          {index > 0 && (
            <Text
              {...textProps}
              accessible={false}
              style={[styles.separator, { left: -width, width }]}
            >
              ·
            </Text>
          )}
          <Text {...textProps}>{detail}</Text>
        </View>
      ))}
    </View>
  );
}

/** Shows lines built by `joinDetails`, and wraps them between details rather than inside one. */
export function DetailsText({ children, ...otherProps }: DetailsTextProps): ReactNode {
  const textProps = { variant: 'secondary', ...otherProps } as const;
  if (splitDetails(children).length === 1) return <Text {...textProps}>{children}</Text>;
  return children.split('\n').map((line, index) => (
    <DetailsLine key={index} {...textProps}>
      {line}
    </DetailsLine>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  detail: { maxWidth: '100%' },
  separator: { position: 'absolute', textAlign: 'center' },
});
