import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/use-colors';

import { Card } from './card';

/** A card of `ListRow`s with separators between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const backgroundColor = useColors().border;
  return (
    <Card style={styles.group}>
      {Children.toArray(children).flatMap((row, index) => [
        index > 0 && <View key={index} style={[styles.separator, { backgroundColor }]} />,
        row,
      ])}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: 50, marginRight: 16 },
});
